const TERMINAL_CODE = /\x1b(?:\[[0-?]{0,64}[@-~]|\][^\x07\x1b\n]{0,2048}(?:\x07|\x1b\\)|\(B)?/g;
/** A colour code that a logger has spelled out inside a string. */
const ESCAPED_CODE = /\\\\{0,7}(?:u001[bB]|x1[bB]|033|e)\[[\d;]{0,64}m/g;

export function withoutColour(text: string): string {
  const plain = text.includes('\x1b') ? text.replace(TERMINAL_CODE, '') : text;
  return plain.includes('\\') ? plain.replace(ESCAPED_CODE, '') : plain;
}
