import fc from 'fast-check';

import { getBusinessDay } from '@/domain/businessDay';
import { applyOperation } from '@/domain/operations/applyOperation';
import { dependsOn, sellerOperationSchema } from '@/domain/operations/operation';
import {
  createRecords,
  listRecords,
  mergeChanges,
  recordChangesSchema,
} from '@/domain/operations/records';
import { createMemoryStorage } from '@/tests/support/memoryStorage';
import { createOperationFactory } from '@/tests/support/sellerOperations';

import { createOutbox, OperationRejectedError } from '../../outbox/outbox';
import { openReplica } from '../local/replica';
import { createLiveView } from './liveView';
import { loadCustomerLedgers, loadOperationRecords } from './loadRecords';
import { selectReadRecords } from './outboxOverlay';
import { buildView } from './sellerView';

const RUN_COUNT = Number(process.env.SYNC_MODEL_RUN_COUNT ?? 200);
const SEED = Number(process.env.SYNC_MODEL_SEED ?? 1);
const TIMEOUT_PER_RUN_MS = 1000;

const sortById = (records, field = 'id') =>
  [...records].sort((first, second) => first[field].localeCompare(second[field]));

function describeView(view) {
  return {
    ...view.getDisplayedRecords(),
    queuedChanges: view.listQueuedChanges(),
    pendingPhotos: sortById(view.listPendingPhotos(), 'photoId'),
  };
}

/** A real replica and outbox, whose server is a set of records in memory. */
async function setUpPhone() {
  const storage = createMemoryStorage();
  const replica = await openReplica(storage);
  await replica.loadRecentDays(Date.now());
  const server = createRecords();
  const phone = { storage, replica, server, outcomes: [] };

  async function send(operation) {
    const outcome = phone.outcomes.shift() ?? 'offline';
    if (outcome === 'rejected') throw new OperationRejectedError('invalid_data');
    if (outcome === 'offline') throw new Error('offline');
    const changes = applyOperation(server, operation);
    mergeChanges(server, changes);
    if (outcome === 'response_lost') throw new Error('response lost');
    const records = mergeChanges(createRecords(selectReadRecords(server, operation)), changes);
    const result = structuredClone({ ...listRecords(records), stock_adjustments: [] });
    await loadCustomerLedgers(replica, result);
    return recordChangesSchema.parse(result);
  }

  phone.outbox = createOutbox({
    storage,
    keyPrefix: 'outbox/',
    operationSchema: sellerOperationSchema,
    resultSchema: recordChangesSchema,
    dependsOn,
    send,
    saveResult: replica.saveResult,
  });
  phone.getView = createLiveView(replica, phone.outbox, () => phone.onChange?.()).getView;

  phone.buildOperation = createOperationFactory(getBusinessDay(Date.now(), 'UTC'));
  await submitAction(phone, { type: 'create_store' });
  await submitAction(phone, { type: 'create_item', index: 0, amount: 5 });
  await syncPhone(phone, ['committed', 'committed']);
  return phone;
}

async function submitAction(phone, action) {
  const operation = phone.buildOperation(phone.getView().records, action);
  if (!operation) return;
  await loadOperationRecords(phone.replica, operation);
  await phone.outbox.enqueue(operation.id, operation);
  await phone.outbox.waitUntilIdle();
}

async function syncPhone(phone, outcomes) {
  phone.outcomes = [...outcomes];
  await phone.outbox.syncNow();
  phone.outcomes = [];
}

const STEPS = {
  act: (phone, { action }) => submitAction(phone, action),
  sync: (phone, { outcomes }) => syncPhone(phone, outcomes),
  actOnOtherPhone({ server, buildOperation }, { action }) {
    const operation = buildOperation(server, action);
    if (operation) mergeChanges(server, applyOperation(server, operation));
  },
  pull: ({ replica, server }) =>
    replica.saveChanges(recordChangesSchema.parse(listRecords(server))),
  discard: ({ outbox }, { action }) =>
    outbox.discard(outbox.state.getState().entries[action.index]?.id ?? ''),
  async syncWithoutRemoval(phone, { outcomes }) {
    phone.storage.onBeforeWrite = (key) => {
      if (key === 'outbox/index') throw new Error('storage is failing');
    };
    await syncPhone(phone, outcomes);
    phone.storage.onBeforeWrite = null;
  },
};

const ACTION_TYPES = [
  'update_store',
  'create_item',
  'edit_price',
  'rename_item',
  'add_photo',
  'publish_item',
  'recount',
  'restock',
  'delete_item',
  'sell',
  'sell_on_credit',
  'add_opening_balance',
  'pay',
  'cancel_sale',
  'cancel_payment',
  'rename_customer',
];

const stepArbitrary = fc.record({
  name: fc.constantFrom(...Array(5).fill('act'), 'sync', ...Object.keys(STEPS)),
  action: fc.record({
    type: fc.constantFrom(...ACTION_TYPES),
    index: fc.nat(3),
    amount: fc.integer({ min: 1, max: 9 }),
  }),
  outcomes: fc.array(fc.constantFrom(...Array(5).fill('committed'), 'rejected', 'response_lost')),
});

test(
  'the view that follows each change of the outbox equals a view built from scratch',
  async () => {
    const property = fc.asyncProperty(
      fc.array(stepArbitrary, { maxLength: 50, size: 'max' }),
      async (steps) => {
        const phone = await setUpPhone();
        const pairs = [];
        function captureViews() {
          const newView = buildView(phone.replica, phone.outbox.state.getState().entries);
          pairs.push([phone.getView(), newView].map(describeView));
        }
        phone.onChange = captureViews;
        for (const step of steps) {
          await STEPS[step.name](phone, step);
          // Also catches a change that the view did not report.
          captureViews();
        }
        phone.outbox.stop();

        for (const [actual, expected] of pairs) expect(actual).toEqual(expected);
      },
    );

    await fc.assert(property, {
      numRuns: RUN_COUNT,
      seed: SEED,
      includeErrorInReport: true,
    });
  },
  RUN_COUNT * TIMEOUT_PER_RUN_MS,
);

test('a backlog that the server confirms as expected is saved and sent without a rebuild', async () => {
  const phone = await setUpPhone();
  await phone.replica.loadCustomers();
  const firstView = phone.getView();
  const types = ACTION_TYPES.filter((type) => type !== 'update_store' && type !== 'delete_item');

  for (const type of types) await submitAction(phone, { type, index: 0, amount: 2 });
  await syncPhone(phone, Array(types.length).fill('committed'));
  phone.outbox.stop();

  expect(phone.getView().listQueuedChanges()).toEqual([]);
  expect(phone.getView()).toBe(firstView);
});
