import { screen } from '@testing-library/react-native';

import { steady } from '../support/launch';
import { makeTrip } from '../support/records';
import { happen, openApp, press, visit } from '../support/screens';

async function summaryOf(...speeds) {
  const app = await openApp();
  await press('Start drive');
  await app.drive(...speeds);
  await press('Stop');
  return app;
}

const strokes = (testID) => screen.getByTestId(testID).props.d.match(/M/g)?.length ?? 0;

test('a pillar says what it measures and what it cost, and the costliest gives the tip', async () => {
  await summaryOf(steady(30, 300), steady(25, 300), steady(20, 300), steady(15, 481));
  expect(screen.getByText(/^Anticipation cost you most.*always do\.$/)).toBeOnTheScreen();

  await press('Anticipation 87');
  expect(screen.getByText('3 harsh brakes in 23 minutes: −13')).toBeOnTheScreen();
  expect(screen.getByText(/^How early you see a stop coming/)).toBeOnTheScreen();
  await press('Close');
  await press('Eco 100');
  expect(screen.getByText('No points lost.')).toBeOnTheScreen();
});

test('an unlock at speed costs focus', async () => {
  const app = await openApp();
  await press('Start drive');
  await app.drive(steady(20, 181));
  await happen(app.unlocks.unlock);
  await press('Stop');
  expect(screen.getByText(/^Focus cost you most/)).toBeOnTheScreen();
  await press('Focus 90');
  expect(screen.getByText('1 phone unlock in 3 minutes: −10')).toBeOnTheScreen();
});

test('harsh events are marked and listed, and lost signal breaks the line and is mentioned', async () => {
  await summaryOf(steady(25, 64), 21, steady(17, 35), steady(null, 119), steady(17, 60), steady(20, 30));
  expect([strokes('calm-line'), strokes('calm-marks')]).toEqual([2, 2]);
  for (const text of [
    'From 90 to 61 km/h',
    '1:05',
    'From 61 to 72 km/h',
    '4:40',
    /no speed signal for 2 minutes/,
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('a faultless trip gets praise, and can be deleted', async () => {
  const app = await summaryOf(steady(20, 150));
  expect(screen.getByText(/^Nothing cost you a point/)).toBeOnTheScreen();
  expect([screen.queryByText('Moments'), screen.queryByText(/unmeasured/)]).toEqual([null, null]);

  await press('Delete trip');
  await press('Delete');
  await visit('Trips');
  expect(screen.getByText('Your scored drives will appear here.')).toBeOnTheScreen();
  expect(app.storage.json('trips')).toEqual([]);
});

test('one trip shows no progress, and says so if its mix is gone', async () => {
  await openApp({ trips: [makeTrip(1, { soundscapeRef: 'gone' })] });
  await visit('Trips');
  expect(screen.queryByText('This week')).toBeNull();
  await press(/Score \d+$/);
  expect(screen.getByText('Deleted mix')).toBeOnTheScreen();
});

test('progress weighs this week’s score by driving time, against last week, over eight bars', async () => {
  const trip = (hoursAgo, overall, minutes) =>
    makeTrip(hoursAgo, {
      overall,
      ratedS: minutes * 60,
      distanceM: minutes * 1000,
      smoothMinutes: minutes / 10,
    });
  await openApp({ trips: [trip(2, 100, 10), trip(26, 60, 30), trip(7 * 24, 90, 20), trip(60 * 24, 10, 10)] });
  await visit('Trips');

  for (const text of ['Last week: 90', '40.0 km', 'Last week: 20.0 km', '4', 'Last week: 2']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  const bars = screen.getAllByLabelText(/^Week of/).map((bar) => bar.props['aria-label'].split(': ')[1]);
  expect(bars).toEqual([...Array(6).fill('no trips'), 'score 90', 'score 70']);
});
