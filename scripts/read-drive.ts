import { readFileSync, statSync } from 'node:fs';
import { resolve } from 'node:path';

import { checkDriveFileSize, parseDriveFile } from '@/dev/drive-file';
import type { SpeedSample } from '@/engine/drive/types';

/** Reads a drive named on the command line. Throws an error that names the file and the cause. */
export function readDrive(path: string): SpeedSample[] {
  // npm runs a script from the project's root, wherever it was typed.
  const file = resolve(process.env.INIT_CWD ?? '.', path);
  try {
    checkDriveFileSize(statSync(file).size);
    return parseDriveFile(readFileSync(file, 'utf8'));
  } catch (cause) {
    throw new Error(`Cannot read ${path}: ${(cause as Error).message}`, { cause });
  }
}
