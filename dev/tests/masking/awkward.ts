/** Repeated, each of these makes a careless pattern read the text again and again. */
export const AWKWARD_UNITS = {
  'one long word': 'a',
  'names with no value': 'token ',
  'nothing but secrets': 'token=abc&',
  'unclosed quotes': 'password="a ',
  'unclosed curly quotes': 'token=“a\n',
  'unclosed brackets': 'secret:[{',
  'unclosed tags': '<token> ',
  'names inside links': `${'Secret( '.repeat(25)}value="${'a'.repeat(2000)}")`,
  'names inside values': `${'jwt='.repeat(50)}a\n`,
  backslashes: `token:"${'\\'.repeat(500)}`,
  'addresses with no host': 'a://b:',
  'addresses with no end': 'a://b:1/@',
  'flags with no command': ' -u ',
  'colour codes': '\x1b[0ma',
  'starts of tokens': 'eyJ-',
  'tiny tables': '│ token │\n┼\n',
};

/** Decoded from bytes, as a reply is, so that the engine holds it as one flat string. */
export function repeatTo(unit: string, length: number): string {
  return Buffer.from(''.padEnd(length, unit)).toString();
}
