import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import manifest from '@/package.json';

import CREDITS from './credits.json';

type Work = { id: string; licence: string; notice: string };

/** Licence files are wrapped by hand, which reads badly on a narrow screen. */
const unwrap = (text: string) =>
  text
    .trim()
    .split(/\s*\n\s*\n\s*/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' '))
    .join('\n\n');

function describePackage(id: string): Work {
  const read = (name: string) => readFileSync(join('node_modules', id, name), 'utf8');
  const { license } = JSON.parse(read('package.json')) as { license: string };
  const texts = readdirSync(join('node_modules', id))
    .filter((name) => /^licen[cs]e/i.test(name))
    .map(read);
  return { id, licence: license, notice: unwrap(texts.join('\n\n') || license) };
}

const works: Work[] = [...CREDITS, ...Object.keys(manifest.dependencies).sort().map(describePackage)];
const notices = [...new Set(works.map(({ notice }) => notice))];
const page = { works: works.map((work) => ({ ...work, notice: notices.indexOf(work.notice) })), notices };

writeFileSync('assets/licences.json', `${JSON.stringify(page, null, 2)}\n`);
console.log(`Listed ${works.length} works in assets/licences.json`);
