import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

type Metadata = { fileMetadata: Record<string, { bundle: string; assets: { path: string; ext: string }[] }> };

const readJson = <T>(path: string) => JSON.parse(readFileSync(join('dist', path), 'utf8')) as T;
const bytesOf = (path: string) => statSync(join('dist', path)).size;

/** What `npm run export:native` made for each platform. */
export const readNativeExport = () =>
  Object.entries(readJson<Metadata>('metadata.json').fileMetadata).map(([platform, { bundle, assets }]) => ({
    platform,
    codeBytes: bytesOf(bundle),
    sources: readJson<{ sources: string[] }>(`${bundle}.map`).sources,
    assets: assets.map(({ path, ext }) => ({ ext, bytes: bytesOf(path) })),
  }));
