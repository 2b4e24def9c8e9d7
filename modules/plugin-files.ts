import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { type ConfigPlugin, IOSConfig, withDangerousMod } from 'expo/config-plugins';

/** A path and its contents. */
export type NativeFile = [string, string | Buffer];

function writeAll(folder: string, files: NativeFile[]): void {
  for (const [name, contents] of files) {
    const file = path.join(folder, name);
    mkdirSync(path.dirname(file), { recursive: true });
    writeFileSync(file, contents);
  }
}

/** Writes files under android/app/src. They are asked for only during a prebuild. */
export const withAndroidFiles: ConfigPlugin<(projectRoot: string) => NativeFile[]> = (config, files) =>
  withDangerousMod(config, [
    'android',
    (mod) => {
      writeAll(path.join(mod.modRequest.platformProjectRoot, 'app/src'), files(mod.modRequest.projectRoot));
      return mod;
    },
  ]);

/** Writes files into the iOS app's asset catalogue, which Xcode takes whole. */
export const withIosAssets: ConfigPlugin<(projectRoot: string) => NativeFile[]> = (config, files) =>
  withDangerousMod(config, [
    'ios',
    (mod) => {
      const { projectRoot } = mod.modRequest;
      writeAll(path.join(IOSConfig.Paths.getSourceRoot(projectRoot), 'Images.xcassets'), files(projectRoot));
      return mod;
    },
  ]);
