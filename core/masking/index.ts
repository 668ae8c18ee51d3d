export { type MaskedText, maskSecrets, maskText } from './mask';
export { MASK } from './scan';
