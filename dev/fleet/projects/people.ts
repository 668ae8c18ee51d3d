import { HOUR, type User } from '@midwatch/core';

import { makeUser } from '../../server';

const GIVEN_NAMES = ['Amara', 'Jonas', 'Mei', 'Rafael', 'Priya', 'Tomasz', 'Leila', 'Oskar'];
const FAMILY_NAMES = ['Okafor', 'Lindqvist', 'Tanaka', 'Moreau', 'Haddad', 'Novak', 'Reyes'];

/** Made-up customers, oldest first, from cus_201 up. */
export function people(count: number, now: number): User[] {
  return Array.from({ length: count }, (_, index) => {
    const given = GIVEN_NAMES[index % GIVEN_NAMES.length];
    const family = FAMILY_NAMES[index % FAMILY_NAMES.length];
    return makeUser(`cus_${201 + index}`, {
      name: `${given} ${family}`,
      email: `${given}.${family}@example.com`.toLowerCase(),
      blocked: index % 13 === 11,
      createdAt: now - (count - index) * 53 * HOUR,
    });
  });
}
