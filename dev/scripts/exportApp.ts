import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

interface Exported {
  folder: string;
  filesEndingIn: (suffix: string) => string[];
}

/** Runs `expo export` on a project, into a folder that lasts until this process ends. */
export function exportApp(project: string, options: string[]): Exported {
  const folder = mkdtempSync(join(tmpdir(), 'midwatch-export-'));
  process.on('exit', () => rmSync(folder, { recursive: true }));
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'export', '--output-dir', folder, ...options],
    { cwd: project, stdio: ['ignore', 'ignore', 'inherit'] },
  );
  const files = readdirSync(folder, { recursive: true, encoding: 'utf8' });
  return {
    folder,
    filesEndingIn: (suffix) =>
      files.filter((file) => file.endsWith(suffix)).map((file) => join(folder, file)),
  };
}
