// Terminal sequences, and colour codes that a logger has spelled out inside a string.
const COLOUR_CODE =
  /\x1b(?:\[[0-?]{0,64}[@-~]|\][^\x07\x1b\n]{0,2048}(?:\x07|\x1b\\)|\(B)?|\\{1,8}(?:u001[bB]|x1[bB]|033|e)\[[\d;]{0,64}m/g;

export function withoutColour(text: string): string {
  return text.replace(COLOUR_CODE, '');
}
