import type { User } from '@midwatch/core';
import { z } from 'zod/v3';
import type { ServerReader } from '../ServerClient';
import type { Api } from './api';
import { listOf, readPage } from './paging';
import { orderBy } from './requests';
import { instant, optionalText } from './wire';

// Users arrive with their password hashes, which stop here because they are not named.
const userList = listOf(
  'users',
  z
    .object({
      $id: z.string(),
      $createdAt: instant,
      name: optionalText,
      email: optionalText,
      phone: optionalText,
      status: z.boolean(),
    })
    .transform(({ $id, $createdAt, status, ...rest }): User => ({
      ...rest,
      id: $id,
      createdAt: $createdAt,
      blocked: !status,
    })),
);

export function userCalls(api: Api): Pick<ServerReader, 'listUsers'> {
  return {
    listUsers(options) {
      const search = options?.search?.trim();
      const request = {
        path: ['users'],
        // An empty search is refused.
        params: search ? { search } : undefined,
        queries: [orderBy('$createdAt', 'desc')],
      };
      return readPage(api, request, userList, options);
    },
  };
}
