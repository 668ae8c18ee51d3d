export { createMasker, type MaskedText, type Masker, maskSecrets, maskText } from './mask';
export { MASK } from './scan';
