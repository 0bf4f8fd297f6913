import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { press } from '@/tests/support/userActions';

import { expectFigure, findButton, launchCashier, seedCashier, seedCashSale } from './support';

const COLUMN_WIDTH = 40;
const YESTERDAY_X = 5.5 * COLUMN_WIDTH;

/** Opens the chart of a store whose only sale, of 500 F, was yesterday. */
async function openChart() {
  const seeded = await seedCashier();
  await seedCashSale(seeded.store, 'Soap', 1);
  await launchCashier(seeded, 'offline');
  const chart = await screen.findByRole('img', { name: /^Last 7 days/ });
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 7 * COLUMN_WIDTH } } });
  return chart;
}

/** Begins the gesture at the first of `xPositions`, and activates it at the second. */
async function performGesture(testId: string, xPositions: number[]) {
  // The detector applies the callbacks of its last render asynchronously.
  await act(async () => undefined);
  const events = xPositions.map((x) => ({ x }));
  act(() => fireGestureHandler(getByGestureTestId(testId), events));
}

test('a screen reader gets the figure of each of the 7 bars', async () => {
  const chart = await openChart();

  expect(chart).toHaveAccessibleName(
    /^Last 7 days(\. \w+day,? \d+ \w+, 0 F){5}\. \w+day,? \d+ \w+, 500 F\. Today, 0 F$/,
  );
});

test("tapping a bar shows that day's amount received", async () => {
  await openChart();

  await performGesture('chart-tap', [YESTERDAY_X, YESTERDAY_X]);

  await expectFigure(/^Takings on \w+day/, '500 F');
});

test('a drag that leaves the chart keeps the last day it crossed', async () => {
  await openChart();

  await performGesture('chart-drag', [0, 0, COLUMN_WIDTH, YESTERDAY_X, 8 * COLUMN_WIDTH]);

  await expectFigure(/^Takings on \w+day/, '500 F');
});

test("Previous day shows yesterday's amount received", async () => {
  await openChart();

  await press('Previous day');

  await expectFigure(/^Takings on \w+day/, '500 F');
});

test('Next day returns to today', async () => {
  await openChart();
  await press('Previous day');

  await press('Next day');

  await expectFigure('Today’s takings', '0 F');
});

test('Next day is disabled on today', async () => {
  await openChart();

  expect(await findButton('Next day')).toBeDisabled();
});
