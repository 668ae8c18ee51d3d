import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

interface Exported {
  folder: string;
  filesEndingIn: (suffix: string) => string[];
}

/** It lasts until this process ends. */
export function temporaryFolder(): string {
  const folder = mkdtempSync(join(tmpdir(), 'midwatch-export-'));
  process.on('exit', () => rmSync(folder, { recursive: true }));
  return folder;
}

export function runExpo(project: string, command: string[]): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...command], {
    cwd: project,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

export function exportApp(project: string, options: string[]): Exported {
  const folder = temporaryFolder();
  runExpo(project, ['export', '--output-dir', folder, ...options]);
  const files = readdirSync(folder, { recursive: true, encoding: 'utf8' });
  return {
    folder,
    filesEndingIn: (suffix) =>
      files.filter((file) => file.endsWith(suffix)).map((file) => join(folder, file)),
  };
}
