import { defineStrings } from '@midwatch/ui';

export const t = defineStrings('users', {
  title: 'Users',
  userCount_one: '{{total}} user',
  userCount_other: '{{total}} users, newest first',
  search: 'Search users',
  unnamed: 'No name',
  active: 'Active',
  blocked: 'Blocked',
  created: 'Created {{date}}',
  noUsers: 'No users',
  noUsersDetail: 'Nobody has signed up to this project. Refresh once someone has.',
  noMatches: 'Nobody matches',
  noMatchesDetail: 'Try a whole name, e-mail address, phone number or ID.',
});
