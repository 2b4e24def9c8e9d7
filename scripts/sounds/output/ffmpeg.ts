import { spawnSync } from 'node:child_process';

import { SAMPLE_RATE } from '@/constants/sounds';

import type { Signal } from '../dsp/signal';

const RAW = ['-f', 'f32le', '-ar', String(SAMPLE_RATE), '-ac', '1'];

/** Runs ffmpeg on a file's path or on samples. */
function ffmpeg(source: string | Signal, output: string[]) {
  const isFile = typeof source === 'string';
  const input = isFile ? ['-i', source] : [...RAW, '-i', '-'];
  const run = spawnSync('ffmpeg', ['-hide_banner', '-nostats', '-y', ...input, ...output], {
    input: isFile ? undefined : new Uint8Array(source.buffer, source.byteOffset, source.byteLength),
    maxBuffer: Infinity,
  });
  if (run.status === null) throw new Error('Could not run ffmpeg. Is it on PATH?', { cause: run.error });
  if (run.status !== 0) throw new Error(`ffmpeg failed:\n${run.stderr}`);
  return run;
}

export function encode(signal: Signal, path: string, codec: string[]) {
  ffmpeg(signal, [...codec, '-bitexact', path]);
}

export const decode = (path: string): Signal =>
  new Float32Array(new Uint8Array(ffmpeg(path, [...RAW, '-']).stdout).buffer);

/** Integrated loudness and true peak, by EBU R 128. */
export function measureLoudness(source: string | Signal) {
  const report = String(
    ffmpeg(source, ['-af', 'ebur128=peak=true:framelog=verbose', '-f', 'null', '-']).stderr,
  );
  const figures = /I:\s+(\S+) LUFS.*Peak:\s+(\S+) dBFS/s.exec(report.slice(report.lastIndexOf('Summary:')));
  if (!figures) throw new Error(`ffmpeg reported no loudness:\n${report}`);
  return { lufs: Number(figures[1]), truePeakDb: Number(figures[2]) };
}
