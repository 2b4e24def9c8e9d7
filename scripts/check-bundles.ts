import assert from 'node:assert/strict';

import { readNativeExport } from './native-export';

const bundles = readNativeExport();
assert.deepEqual(bundles.map(({ platform }) => platform).sort(), ['android', 'ios']);

for (const { platform, sources } of bundles) {
  assert.ok(
    sources.includes('/services/car/device.ts'),
    `The ${platform} bundle lacks the device's services`,
  );
  const unshipped = sources.filter((source) => /^\/(dev|test|scripts)\//.test(source));
  assert.deepEqual(unshipped, [], `The ${platform} bundle holds development code`);
  console.log(`${platform}: ${sources.length} modules, none from dev/, test/ or scripts/`);
}
