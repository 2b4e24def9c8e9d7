import { fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import ActionButton from '@/components/ActionButton';
import Gauge from '@/components/Gauge';
import LayerRow from '@/components/LayerRow';
import Screen from '@/components/Screen';

import { makeMix, makeMixes } from '../support/records';
import { happen, openApp, press, visit } from '../support/screens';

const slide = (sound, volume) =>
  happen(() => fireEvent(screen.getByLabelText(`${sound} volume`), 'valueChange', volume));

async function enterName(name) {
  await happen(() => fireEvent.changeText(screen.getByLabelText('Mix name'), name));
  await happen(() => fireEvent(screen.getByLabelText('Mix name'), 'submitEditing'));
}

async function mixing(stored) {
  const app = await openApp(stored);
  await visit('Mixer');
  await slide('Wind', 30);
  return app;
}

test('a name must have 1 to 40 characters, counted as people count them', async () => {
  const app = await mixing();
  await press('Save');
  await enterName('   ');
  expect(screen.getByText('Enter a name')).toBeOnTheScreen();
  await enterName('🌙'.repeat(41));
  expect(screen.getByText('Use at most 40 characters')).toBeOnTheScreen();

  const name = '🌙'.repeat(20) + 'e\u0301'.repeat(20);
  await enterName(`  ${name} `);
  expect(app.storage.json('mixes')).toMatchObject([{ name }]);
});

test('a sound at volume 0 counts as off', async () => {
  await mixing();
  await slide('Wind', 0);
  await press('Save');
  expect(screen.getByText('Turn on at least one sound')).toBeOnTheScreen();
});

test('the 101st mix is refused, but a known name in another case and form can be overwritten', async () => {
  const app = await mixing({ mixes: [...makeMixes(99), makeMix('Caf\u00e9')] });
  await press('Save');
  await enterName('One more');
  expect(screen.getByText(/^You can keep up to 100 mixes/)).toBeOnTheScreen();

  await enterName('CAFE\u0301');
  await press('Rename');
  expect(screen.getByLabelText('Mix name')).toHaveDisplayValue('CAFE\u0301');
  await enterName('CAFE\u0301');
  await press('Overwrite');
  expect(app.storage.json('mixes')).toHaveLength(100);
  expect(app.storage.json('mixes')[0]).toMatchObject({
    id: 'id-Caf\u00e9',
    layers: makeMix('', { wind: 30 }).layers,
  });
});

test('unsaved work survives another screen, and even loading another mix', async () => {
  const app = await mixing({ mixes: [makeMix('Night')] });
  await visit('My Mixes');
  expect(app.audio.layers).toBeNull();
  await visit('Mixer');
  expect(screen.getByRole('switch', { name: 'Wind' })).toBeChecked();

  await visit('My Mixes');
  await happen(() => fireEvent.press(screen.getByText('Night')));
  await visit('Mixer');
  expect(screen.getByRole('switch', { name: 'Wind' })).not.toBeChecked();
  await press('Restore');
  expect(screen.getByRole('switch', { name: 'Wind' })).toBeChecked();
  await press('New mix');
  expect(screen.getByRole('switch', { name: 'Wind' })).not.toBeChecked();
});

test('dragging a slider re-renders only its row', async () => {
  await mixing();
  for (const title of ['Trips', 'Settings', 'Mixer']) await visit(title);
  const rendered = () =>
    [LayerRow, ActionButton, Screen, Gauge].flatMap(screen.UNSAFE_getAllByType).map(({ props }) => props);
  const before = rendered();
  await slide('Wind', 31);
  expect(rendered().filter((props) => !before.includes(props))).toMatchObject([
    { layer: { soundId: 'wind', volume: 31 } },
  ]);
});

test('a screen reader reaches Rename, Delete and Edit on a mix', async () => {
  const app = await openApp({ mixes: [makeMix('Night'), makeMix('Day', { birds: 20 })] });
  await visit('My Mixes');
  function perform(name, title) {
    const card = screen.getByRole('button', { name: new RegExp(`^${name}`) });
    const actionName = card.props.accessibilityActions.find(({ label }) => label === title).name;
    return happen(() => fireEvent(card, 'accessibilityAction', { nativeEvent: { actionName } }));
  }

  await perform('Night', 'Rename');
  await enterName(' day');
  expect(screen.getByText('Another mix has this name')).toBeOnTheScreen();
  await enterName('NIGHT');
  await perform('NIGHT', 'Delete');
  await press('Delete');
  expect(app.storage.json('mixes')).toMatchObject([{ name: 'Day' }]);

  await perform('Day', 'Edit');
  expect(screen.getByRole('switch', { name: 'Birds' })).toBeChecked();
});

test('the back button closes a sheet, and goes no further', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await mixing();
  await press('Save');
  const [, onBack] = listen.mock.calls.at(-1);
  await happen(() => expect(onBack()).toBe(true));
  expect(screen.queryByLabelText('Mix name')).toBeNull();
});
