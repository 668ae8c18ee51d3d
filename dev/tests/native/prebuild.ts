import { execFile } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';

async function runTool(cwd: string, tool: string, ...args: string[]) {
  const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  const { stdout } = await promisify(execFile)(process.execPath, [require.resolve(tool), ...args], {
    cwd,
    env,
  });
  return stdout;
}

/** Has Expo generate the release's native projects in a temporary folder. It needs no SDK. */
export async function prebuild() {
  const root = mkdtempSync(join(tmpdir(), 'midwatch-native-'));
  const project = join(root, 'mobile');
  for (const part of ['app.json', 'package.json', 'assets', 'plugins']) {
    cpSync(join('mobile', part), join(project, part), { recursive: true });
  }
  symlinkSync(resolve('node_modules'), join(root, 'node_modules'), 'junction');
  await runTool(project, 'expo/bin/cli', 'prebuild', '--no-install');
  return {
    bytes: (path: string) => readFileSync(join(project, path)),
    text: (path: string) => readFileSync(join(project, path), 'utf8'),
    remove: () => rmSync(root, { recursive: true }),
  };
}

/** The folders of the libraries whose native code goes into the release. */
export async function nativeLibraries(): Promise<string[]> {
  const ask = async (command: string) =>
    JSON.parse(
      await runTool('mobile', 'expo/bin/autolinking', command, '--platform=android', '--json'),
    );
  const [expo, others] = await Promise.all([ask('search'), ask('react-native-config')]);
  return [
    others.reactNativePath,
    ...Object.values(expo).map(({ path }) => path),
    ...Object.values(others.dependencies).map(({ root }) => root),
  ];
}
