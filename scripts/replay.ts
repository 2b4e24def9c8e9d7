import { randomUUID } from 'node:crypto';

import { replayTrip } from '@/dev/replay-trip';

import { readDrive } from './read-drive';

const paths = process.argv.slice(2);
if (paths.length === 0) {
  console.error(
    'Usage: npm run replay -- FILE...\nEach file is CSV with the columns t_ms,speed_mps,accuracy_m.',
  );
  process.exitCode = 2;
}

for (const path of paths) {
  try {
    console.log(JSON.stringify(replayTrip(readDrive(path), randomUUID())));
  } catch (error) {
    console.error((error as Error).message);
    process.exitCode = 1;
  }
}
