export { UnknownLinkScreen as default } from '@midwatch/features/dead-ends';
