import { parse } from 'csv-parse/browser/esm/sync';

import type { SpeedSample } from '@/engine/drive/types';

const MAX_FILE_MB = 50;
/** Later than any date, so the column must hold something finer than milliseconds. */
const MAX_TIME_MS = 8e15;
const NO_VALUE = /^(|-|nan|null|none|#?n\/?a)$/i;
const NUMBER = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;
const GROUPED = /^\d{1,3}\.\d{3}$/;
const INFINITE = /^[+-]?inf(inity)?$/i;

export function checkDriveFileSize(bytes: number): void {
  if (bytes > MAX_FILE_MB * 1e6) throw new Error(`it is larger than ${MAX_FILE_MB} MB`);
}

/** Reads `t_ms,speed_mps,accuracy_m` rows, as a logger or a spreadsheet saves them. Throws an error naming the cause. */
export function parseDriveFile(text: string): SpeedSample[] {
  const lines = text.split(/\r\n|\r|\n/);
  const headerAt = lines.findIndex((line) => /t[_ ]ms/i.test(line) && /speed[_ ]mps/i.test(line));
  const header = lines[headerAt];
  if (header === undefined)
    throw new Error('it is not UTF-8 text with a header row naming t_ms and speed_mps');

  const delimiter = [';', '\t', '|'].find((mark) => header.includes(mark)) ?? ',';
  const samples = parse<SpeedSample, Record<string, string>>(lines.slice(headerAt).join('\n'), {
    delimiter,
    bom: true,
    trim: true,
    comment: '#',
    comment_no_infix: true,
    skip_empty_lines: true,
    skip_records_with_empty_values: true,
    relax_column_count_less: true,
    columns: (names) => names.map((name) => name.trim().toLowerCase().replaceAll(' ', '_')),
    on_record: (row, { lines: line }) => toSample(row, headerAt + line, delimiter !== ','),
  });
  if (samples.length === 0) throw new Error('it has no rows below the header');
  return samples;
}

function toSample(row: Record<string, string>, line: number, decimalComma: boolean): SpeedSample {
  const read = (column: string) => {
    const cell = row[column]?.trim() ?? '';
    if (NO_VALUE.test(cell)) return null;
    if (INFINITE.test(cell)) return Infinity;
    // In a time, a comma or a point could as well group thousands.
    const digits = decimalComma && column !== 't_ms' ? cell.replace(',', '.') : cell;
    if (!NUMBER.test(digits) || (decimalComma && column === 't_ms' && GROUPED.test(cell)))
      throw new Error(`line ${line}: ${column} is "${cell}", which is not a plain number`);
    return Number(digits);
  };
  const t = read('t_ms');
  if (t === null || Math.abs(t) > MAX_TIME_MS)
    throw new Error(`line ${line}: t_ms needs a time in milliseconds`);
  return { t, speedMps: read('speed_mps') ?? NaN, accuracyM: read('accuracy_m') };
}
