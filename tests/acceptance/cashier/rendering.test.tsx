import { screen } from '@testing-library/react-native';

import * as salesFigures from '@/domain/salesFigures';
import { createIsolatedProject } from '@/tests/support/admin';
import { createAppPhone } from '@/tests/support/appPhone';
import { seedItem, seedStore } from '@/tests/support/fixtures';
import { fill, press, waitForAbsence } from '@/tests/support/userActions';

import {
  buildCreditSale,
  CHARGER,
  expectFigure,
  findButton,
  MARIAM,
  openCashier,
  startSale,
} from './support';

const mockRenderedNames = [];

afterEach(() => jest.restoreAllMocks());

// Returns `componentModule` with one component that records each of its renders.
function mockRenderRecording(componentModule, componentName, getName = () => componentName) {
  const renderComponent = componentModule[componentName];
  return {
    [componentName]: (props) => {
      'use no memo';
      mockRenderedNames.push(getName(props));
      return renderComponent(props);
    },
  };
}

jest.mock('@/features/cashier/sale/SaleRow', () =>
  mockRenderRecording(
    jest.requireActual('@/features/cashier/sale/SaleRow'),
    'SaleRow',
    (props) => props.defaultLine.label,
  ),
);
jest.mock('@/features/cashier/sale/SaleFooter', () =>
  mockRenderRecording(jest.requireActual('@/features/cashier/sale/SaleFooter'), 'SaleFooter'),
);
jest.mock('@/features/cashier/sale/FreeAmountRows', () =>
  mockRenderRecording(
    jest.requireActual('@/features/cashier/sale/FreeAmountRows'),
    'FreeAmountRows',
  ),
);
jest.mock('@/features/cashier/sale/CartLineRow', () =>
  mockRenderRecording(jest.requireActual('@/features/cashier/sale/CartLineRow'), 'CartLineRow'),
);
jest.mock('@/components/ui/RecordList', () =>
  mockRenderRecording(jest.requireActual('@/components/ui/RecordList'), 'RecordList'),
);

test('tapping a quantity re-renders only its row and the total', async () => {
  const items = [CHARGER, { name: 'Headset', price_minor: 1000 }, { name: 'Cable' }];
  await openCashier({ items, network: 'offline' });
  await startSale();
  await press(/^Add Headset/);
  await findButton('Paid, 8 500 F');
  mockRenderedNames.length = 0;

  await press('One more Charger');

  await findButton('Paid, 16 000 F');
  expect(mockRenderedNames).toEqual(['Charger', 'SaleFooter']);
});

test('typing an amount on Payment re-renders no line of the cart', async () => {
  await openCashier({ network: 'offline' });
  await startSale();
  await press('Credit or edit');
  await findButton(/^Change 1 × Charger/);
  mockRenderedNames.length = 0;

  await fill(/^Amount received/, '10 000');

  await expectFigure('Change to give', '2 500 F');
  expect(mockRenderedNames).toEqual([]);
});

test("typing a customer's name does not rank the recent customers again", async () => {
  await openCashier({ sales: [buildCreditSale(MARIAM, 1000)], network: 'offline' });
  await startSale();
  await press('Credit or edit');
  await fill(/^Phone number/, MARIAM.phone);
  await screen.findByText(/^This is Mariam’s number/);
  const listRecentCustomers = jest.spyOn(salesFigures, 'listRecentCustomers');

  await fill(/^Customer’s name/, 'Yao');

  await waitForAbsence('Mariam');
  expect(listRecentCustomers).not.toHaveBeenCalled();
});

test('selecting a day of the chart does not total the week again', async () => {
  await openCashier({ network: 'offline' });
  const calculateDayTotal = jest.spyOn(salesFigures, 'calculateDayTotal');

  await press('Previous day');

  await screen.findByText(/^Takings on/);
  expect(calculateDayTotal).not.toHaveBeenCalled();
});

test('with 3 000 items, New sale renders only a window of rows and searches all of them', async () => {
  const { projectId } = createIsolatedProject();
  const { seller, store, city } = await seedStore({ projectId });
  const seedDraft = (name) => seedItem(store, { projectId, name, status: 'draft', photo_urls: [] });
  await seedDraft('Charger');
  for (let batchIndex = 0; batchIndex < 30; batchIndex += 1) {
    await Promise.all(Array.from({ length: 100 }, () => seedDraft(`Cable ${batchIndex}`)));
  }
  const phone = await createAppPhone({ city, sellerId: seller.id, projectId });
  await phone.launch('/sales/new');
  const rows = await screen.findAllByLabelText(/^Add Cable/, {}, { timeout: 90_000 });

  await fill('Find an item', 'charg');

  expect(rows.length).toBeLessThan(100);
  expect(await findButton(/^Add Charger/)).toBeOnTheScreen();
});
