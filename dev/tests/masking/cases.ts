import { readFileSync } from 'node:fs';
import { join } from 'node:path';

/** The files break up their made-up secrets with `{{}}`, so that no scanner takes them for real. */
export function readCases<Case>(name: 'masking' | 'grouping'): Case[] {
  return readFileSync(join(__dirname, '../../fixtures/cases', `${name}.jsonl`), 'utf8')
    .replaceAll('{{}}', '')
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
}

export interface MaskingCase {
  id: string;
  text: string;
  savedKeys?: string[];
  hidden: string[];
  kept: string[];
}
