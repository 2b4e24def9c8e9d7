import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const REPOSITORY = path.resolve(__dirname, '../..');

/** All that the app config and its plugins read. */
const INPUTS = [
  'app.config.ts',
  'app.json',
  'package.json',
  'tsconfig.json',
  'assets/images',
  'config',
  'constants',
  'engine',
  'locales',
  'modules',
  'utils',
];

const DEFAULT_ENV = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  STILLROAD_TARGET: 'phone',
  STILLROAD_CARPLAY: '0',
};

export type Project = ReturnType<typeof prebuild>;

/** Generates native projects in a temporary copy of the app, which is removed when the process ends. */
export function prebuild(platform: 'all' | 'android' | 'ios', switches: Record<string, string> = {}) {
  const root = mkdtempSync(path.join(tmpdir(), 'stillroad-prebuild-'));
  process.once('exit', () => rmSync(root, { recursive: true, force: true }));
  const file = (name: string) => path.join(root, name);
  for (const input of INPUTS) cpSync(path.join(REPOSITORY, input), file(input), { recursive: true });
  symlinkSync(path.join(REPOSITORY, 'node_modules'), file('node_modules'), 'junction');

  const expo = (tool: 'cli' | 'autolinking', ...args: string[]) =>
    execFileSync(process.execPath, [require.resolve(`expo/bin/${tool}`), ...args], {
      cwd: root,
      env: { ...process.env, ...DEFAULT_ENV, ...switches },
      encoding: 'utf8',
      stdio: 'pipe',
    });
  expo('cli', 'prebuild', '--no-install', '--platform', platform);

  return {
    file,
    has: (name: string) => existsSync(file(name)),
    read: (name: string) => readFileSync(file(name), 'utf8'),
    /** Autolinking's report, as JSON. */
    linked: (target: 'android' | 'apple') => expo('autolinking', 'resolve', '--platform', target, '--json'),
  };
}
