import type { User } from '@midwatch/core';
import { Hono } from 'hono';

import { allow, listReply, systemFields, wireTime, type AppEnv, type Resource } from '../protocol';

/** Real servers send each user's hash. Tests look for this one where it must not be. */
export const PASSWORD_HASH =
  '$argon2id$v=19$m=65536,t=4,p=3$c3RhbmQtaW4tc2FsdA$bm90LWEtcmVhbC1wYXNzd29yZC1oYXNo';

const users: Resource<User> = {
  noun: 'User',
  plural: 'users',
  attributes: {
    name: (user) => user.name,
    email: (user) => user.email,
    phone: (user) => user.phone,
    status: (user) => !user.blocked,
    registration: (user) => new Date(user.createdAt),
  },
  searchText: (user) => `${user.id} ${user.name} ${user.email} ${user.phone}`,
  toWire: (user) => ({
    ...systemFields(user),
    name: user.name,
    password: PASSWORD_HASH,
    hash: 'argon2',
    hashOptions: { type: 'argon2', threads: 3 },
    registration: wireTime(user.createdAt),
    status: !user.blocked,
    labels: [],
    email: user.email,
    phone: user.phone,
    prefs: {},
  }),
};

export const userRoutes = new Hono<AppEnv>().get('/', allow('users.read'), (c) =>
  listReply(c, users, c.var.project.users),
);
