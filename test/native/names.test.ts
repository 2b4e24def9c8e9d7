import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { carType, fieldsOf, readBinding, ROOT, sorted, valuesOf } from './binding';

const MODULES = ['car-media', 'drive-sensors'];

/** The code of a module's files whose names end so, without its comments. */
function source(folder, ending) {
  const root = path.join(ROOT, 'modules', folder);
  return readdirSync(root, { recursive: true })
    .filter((file) => file.endsWith(ending) && !file.split(path.sep).includes('build'))
    .map((file) => readFileSync(path.join(root, file), 'utf8').replace(/^\s*(\/\/|\/?\*).*$/gm, ''))
    .join('\n');
}

const found = (code, pattern) =>
  sorted([...code.matchAll(new RegExp(pattern, 'gs'))].map((match) => match[1]));

describe.each([
  { language: 'Kotlin', platform: 'android', ext: '.kt', to: ' to ', decoded: /\.get\w+\("(\w+)"\)/ },
  { language: 'Swift', platform: 'ios', ext: '.swift', to: ': ', decoded: /\n {2}let (\w+): / },
])('$language and TypeScript', ({ platform, ext, to, decoded }) => {
  const keys = (code) => found(code, `"(\\w+)"${to}`);
  const car = readBinding('car-media', platform);
  const sensors = readBinding('drive-sensors', platform);

  describe.each(MODULES)('in %s', (folder) => {
    const binding = readBinding(folder, platform);
    const code = source(folder, `Module${ext}`);

    test('name the module alike', () => {
      expect(found(code, /\bName\("(\w+)"\)/)).toEqual([binding.name]);
    });

    test('agree on each function, whether it is asynchronous, and whether it takes an argument', () => {
      const defined = [...code.matchAll(/\b(Async)?Function\("(\w+)"\) \{( \(?(?!promise)\w+:)?/g)];
      expect(defined.map(([, async, name, argument]) => [name, !!async, !!argument]).sort()).toEqual(
        binding.functions.map(({ name, isAsync, argument }) => [name, isAsync, !!argument]).sort(),
      );
    });

    test('declare, send and observe the same events', () => {
      expect(found(found(code, /\bEvents\((.*?)\)/).join(), /"(\w+)"/)).toEqual(binding.events);
      expect(found(code, /sendEvent\("(\w+)"/)).toEqual(binding.events);
      expect(binding.events).toEqual(expect.arrayContaining(found(code, /"(on[A-Z]\w+)"/)));
    });
  });

  test("agree on the card's fields", () => {
    expect(found(source('car-media', `MediaCard${ext}`), /@Field var (\w+)/)).toEqual(
      fieldsOf(car.argumentOf('setCard')),
    );
  });

  test("agree on the catalogue's fields", () => {
    const fields = ['CarCatalogue', 'CarTab', 'CarItem'].flatMap((name) => fieldsOf(carType(name)));
    expect(found(source('car-media', `Catalogue${ext}`), decoded)).toEqual(sorted(fields));
  });

  test('agree on the commands, of which only Android has the spoken one', () => {
    const commands = found(source('car-media', ext), `("type"${to}[^\\n]*)`).join('\n');
    const offered = (names) =>
      names.filter((name) => platform === 'android' || !['search', 'query'].includes(name));
    expect(found(commands, `"type"${to}"(\\w+)"`)).toEqual(
      offered(valuesOf(car.argumentOf('onCommand'), 'type')),
    );
    expect(keys(commands)).toEqual(offered(fieldsOf(car.argumentOf('onCommand'))));
  });

  test('agree on the connections, of which only Android has the built-in one', () => {
    const event = car.argumentOf('onConnection');
    const offered = valuesOf(event, 'connection').filter(
      (name) => platform === 'android' || name !== 'builtin',
    );
    expect(found(source('car-media', `CarPresence${ext}`), /"(\w+)"/)).toEqual(offered);
    expect(found(source('car-media', ext), /sendEvent\("onConnection", \S*?"(\w+)"/)).toEqual(
      fieldsOf(event),
    );
  });

  test("agree on a fix's fields, and read no coordinate", () => {
    expect(keys(source('drive-sensors', `Gps${ext}`))).toEqual(fieldsOf(sensors.argumentOf('onFix')));
    expect(source('drive-sensors', ext)).not.toMatch(/latitude|longitude|coordinate/i);
  });
});

describe('what only Kotlin has', () => {
  const car = readBinding('car-media', 'android');
  const sensors = readBinding('drive-sensors', 'android');

  test('reports every change of focus', () => {
    const event = car.argumentOf('onFocusChange');
    expect(found(source('car-media', 'AudioFocus.kt'), /report\("(\w+)"\)/)).toEqual(
      valuesOf(event, 'change'),
    );
    expect(found(source('car-media', '.kt'), /sendEvent\("onFocusChange", \S*?"(\w+)"/)).toEqual(
      fieldsOf(event),
    );
  });

  test("has the fields of the car's speed and of the tracking notice", () => {
    expect(found(source('drive-sensors', 'Speedometer.kt'), /"(\w+)" to /)).toEqual(
      fieldsOf(sensors.argumentOf('onCarSpeed')),
    );
    expect(found(source('drive-sensors', '.kt'), /@Field var (\w+)/)).toEqual(
      fieldsOf(sensors.argumentOf('holdBackground')),
    );
  });

  test.each(MODULES)('starts the headless task that %s registers', (folder) => {
    expect(found(source(folder, '.kt'), /_TASK = "(\w+)"/)).toEqual([readBinding(folder, 'android').task]);
  });

  test.each(MODULES)('defines the module and the service that %s declares', (folder) => {
    const declarations = source(folder, 'AndroidManifest.xml') + source(folder, 'expo-module.config.json');
    const [packageName, ...others] = found(source(folder, '.kt'), /package ([\w.]+)/);
    const publicClasses = found(source(folder, '.kt'), /\nclass (\w+)/).map(
      (name) => `${packageName}.${name}`,
    );
    expect(others).toEqual([]);
    expect(publicClasses).toHaveLength(2);
    expect(found(declarations, /"(app\.stillroad\.[\w.]+)"/)).toEqual(publicClasses);
  });
});
