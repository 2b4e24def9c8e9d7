import { spawnSync } from 'node:child_process';
import { mkdtempSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { checkDriveFileSize, parseDriveFile } from '@/dev/drive-file';

const SAMPLES = [
  { t: 0, speedMps: 1.5, accuracyM: 4 },
  { t: 1000, speedMps: 2, accuracyM: null },
];

test.each([
  ['plain', 't_ms,speed_mps,accuracy_m\n0,1.5,4\n1000,2,\n'],
  ['saved on Windows', '\uFEFFt_ms,speed_mps,accuracy_m\r\n0,1.5,4\r\n\r\n1000,2,\r\n,,\r\n'],
  ['with semicolons and decimal commas', 't_ms;speed_mps;accuracy_m\n0;1,5;4\n1000;2;\n'],
  [
    'with a title, other columns and quotes',
    'My drive\nnote,Speed_MPS, t_ms ,accuracy_m\n"a, b","1.5",0,4\nc,2,1000,N/A',
  ],
])('a file %s is read', (_, text) => {
  expect(parseDriveFile(text)).toEqual(SAMPLES);
});

test.each([
  ['time,speed\n0,1', 'header row naming t_ms and speed_mps'],
  ['t_ms,speed_mps\n', 'no rows'],
  ['t_ms,speed_mps\n0,1\n1000,fast', 'line 3: speed_mps is "fast"'],
  ['t_ms;speed_mps\n1.000;2,5', 'line 2: t_ms is "1.000"'],
  ['t_ms,speed_mps\n,1', 'line 2: t_ms needs a time'],
])('%j is refused with its cause', (text, cause) => {
  expect(() => parseDriveFile(text)).toThrow(cause);
});

test('a file over 50 MB is refused by its size', () => {
  expect(() => checkDriveFileSize(50e6 + 1)).toThrow('larger than 50 MB');
});

test('the replay command prints a trip for each file, and names one that it cannot read', () => {
  const file = join(mkdtempSync(join(tmpdir(), 'stillroad-')), 'drive.csv');
  const rows = Array.from({ length: 301 }, (_, second) => `${second * 1000},10,5`);
  writeFileSync(file, ['t_ms,speed_mps,accuracy_m', ...rows].join('\n'));

  const run = spawnSync(process.execPath, ['--import', 'tsx', 'scripts/replay.ts', 'missing.csv', file], {
    encoding: 'utf8',
  });
  expect(JSON.parse(run.stdout)).toMatchObject({
    status: 'completed',
    durationS: 300,
    distanceM: 3000,
    overall: 100,
  });
  expect(run.stderr).toMatch(/Cannot read missing.csv: .*no such file/);
  expect(run.status).toBe(1);
});
