import path from 'node:path';

import ts from 'typescript';

export const ROOT = path.resolve(__dirname, '../..');

const FILES = [
  'modules/car-media/index.ts',
  'modules/drive-sensors/index.ts',
  'engine/car/types.ts',
  'engine/drive/types.ts',
];

const program = ts.createProgram(
  FILES.map((file) => path.join(ROOT, file)),
  { strict: true, noResolve: true, types: [], lib: ['lib.es5.d.ts'], paths: { '@/*': [`${ROOT}/*`] } },
);
const checker = program.getTypeChecker();

const statements = (file) => program.getSourceFile(path.join(ROOT, file)).statements;
const variants = (type) => (type.isUnion() ? type.types : [type]);

export const sorted = (names) => [...new Set(names)].sort();

export const fieldsOf = (type) =>
  sorted(variants(type).flatMap((one) => one.getProperties().map(({ name }) => name)));

/** Every string that this field may hold. */
export const valuesOf = (type, field) =>
  sorted(
    variants(type)
      .flatMap((one) => variants(checker.getTypeOfSymbol(one.getProperty(field))))
      .map(({ value }) => value),
  );

export const carType = (name) =>
  checker.getTypeAtLocation(statements('engine/car/types.ts').find((node) => node.name?.text === name));

/** What a module's TypeScript declares for one platform. A `@platform` tag limits a member to that one. */
export function readBinding(folder, platform) {
  const nodes = statements(`modules/${folder}/index.ts`);
  const read = (members) =>
    members
      .filter((member) => ts.getJSDocTags(member).every((tag) => tag.comment === platform))
      .map((member) => ({
        name: member.name.text,
        isAsync: member.type.getText().startsWith('Promise'),
        argument: member.parameters[0] && checker.getTypeAtLocation(member.parameters[0]),
      }));
  const functions = read(nodes.find(ts.isClassDeclaration).members);
  const events = read(nodes.find(ts.isTypeAliasDeclaration).type.members);
  return {
    name: nodes.find(ts.isExportAssignment).expression.arguments[0].text,
    task: nodes.find(ts.isVariableStatement).declarationList.declarations[0].initializer.text,
    functions,
    events: sorted(events.map(({ name }) => name)),
    argumentOf: (member) => [...functions, ...events].find(({ name }) => name === member).argument,
  };
}
