/** Parses every Swift file under modules/. This finds syntax errors, and knows nothing of types. */
import { readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

type SyntaxNode = { hasError: boolean; children: SyntaxNode[]; startPosition: { row: number } };
type Parser = { setLanguage(grammar: unknown): void; parse(source: string): { rootNode: SyntaxNode } };

const MODULES = path.resolve(__dirname, '../../modules');

function loadParser(folder: string): Parser {
  const load = createRequire(path.resolve(folder, 'package.json'));
  const TreeSitter: new () => Parser = load('tree-sitter');
  const parser = new TreeSitter();
  parser.setLanguage(load('tree-sitter-swift'));
  return parser;
}

function firstErrorLine(node: SyntaxNode): number {
  const inner = node.children.find((child) => child.hasError);
  return inner ? firstErrorLine(inner) : node.startPosition.row + 1;
}

const [toolsFolder] = process.argv.slice(2);
if (!toolsFolder)
  throw new Error('Name the folder in which npm installed tree-sitter and tree-sitter-swift.');

const parser = loadParser(toolsFolder);
const files = readdirSync(MODULES, { recursive: true, encoding: 'utf8' }).filter((file) =>
  file.endsWith('.swift'),
);
if (files.length === 0) throw new Error('There is no Swift under modules/.');

for (const file of files) {
  const { rootNode } = parser.parse(readFileSync(path.join(MODULES, file), 'utf8'));
  if (!rootNode.hasError) continue;
  console.error(`modules/${file}:${firstErrorLine(rootNode)}: syntax error`);
  process.exitCode = 1;
}
console.log(`Parsed ${files.length} Swift files.`);
