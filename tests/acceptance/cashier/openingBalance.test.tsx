import { screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { addDays, getBusinessDay } from '@/domain/businessDay';
import { fill, press } from '@/tests/support/userActions';

import { buildCreditSale, expectFigure, findButton, openCashier, pressInOrder } from './support';

const ROSE = { name: 'Tantie Rose', phone: null };

async function fillOpeningBalance(sales = []) {
  const cashier = await openCashier({ sales });
  await pressInOrder([/^Still owed/, 'Add an old debt']);
  await fill('Customer’s name', ROSE.name);
  await fill('Amount owed', '18 500');
  return cashier;
}

function fillDaysAgo(store, dayCount: number) {
  const day = addDays(getBusinessDay(Date.now(), store.time_zone), -dayCount);
  return fill(/^Owed since/, day.split('-').reverse().join('/'));
}

test("an opening balance is owed without changing today's amount received", async () => {
  await fillOpeningBalance();

  await press('Save the debt');

  await findButton(/^Tantie Rose, 18 500 F/);
  await press('Back');
  await expectFigure('Today’s takings', '0 F');
});

test('Save and add another saves the old debt and empties the form', async () => {
  await fillOpeningBalance();

  await press('Save and add another');

  await screen.findByText('Debt of 18 500 F saved for Tantie Rose');
  expect(screen.getByLabelText('Amount owed')).toHaveDisplayValue('');
});

test('an old debt is not counted as a sale', async () => {
  await fillOpeningBalance([buildCreditSale(ROSE, 1500)]);

  await press('Save the debt');

  expect(await findButton('Tantie Rose, 20 000 F, 1 old debt, 1 sale · today')).toBeOnTheScreen();
});

test("the debt's age counts from the typed date", async () => {
  const { store } = await fillOpeningBalance([buildCreditSale(ROSE, 1500)]);

  await fillDaysAgo(store, 40);
  await press('Save the debt');

  expect(await findButton(/^Tantie Rose, .* oldest 40\sdays$/)).toBeOnTheScreen();
});

test('a date in the future is rejected', async () => {
  const { store } = await fillOpeningBalance();

  await fillDaysAgo(store, -2);
  await press('Save the debt');

  expect(await screen.findByText(/^This date has not come yet/)).toBeOnTheScreen();
});

test('Back asks before dropping what was typed', async () => {
  await fillOpeningBalance();

  await pressInOrder(['Back', 'Keep editing']);

  expect(screen.getByLabelText('Amount owed')).toHaveDisplayValue('18 500');
});

test('a missing amount scrolls its error into view', async () => {
  await openCashier();
  await pressInOrder([/^Still owed/, 'Add an old debt']);
  await fill('Customer’s name', ROSE.name);
  const scrollToEnd = jest.spyOn(ScrollView.prototype, 'scrollToEnd').mockClear();

  await press('Save the debt');

  expect(scrollToEnd).toHaveBeenCalledTimes(1);
});
