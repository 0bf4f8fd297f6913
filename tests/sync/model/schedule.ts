import fc from 'fast-check';

import { DAY_MS, MINUTE_MS } from '@/domain/duration';

function defineStep<Type extends string, Fields extends Record<string, fc.Arbitrary<unknown>>>(
  type: Type,
  weight: number,
  fields: Fields,
) {
  const arbitrary = fc.record({
    type: fc.constant(type),
    phoneIndex: fc.nat(1),
    /** False starts the next step while this one's requests are still in flight. */
    waitsForSync: fc.boolean(),
    ...fields,
  });
  return { weight, arbitrary };
}

/** Selects one of the records that exist when the step runs. */
const targetIndex = fc.nat(20);
const quantity = fc.integer({ min: 1, max: 9 });
const amountMinor = fc.integer({ min: 1, max: 5000 });
const networkMode = fc.constantFrom('online', 'online', 'offline', 'response_lost', 'stalled');

const stepArbitrary = fc.oneof(
  defineStep('sell', 8, { targetIndex, quantity, customerIndex: fc.option(fc.nat(2)) }),
  defineStep('pay', 3, { targetIndex, amountMinor }),
  defineStep('cancel_sale', 3, { targetIndex }),
  defineStep('cancel_payment', 2, { targetIndex }),
  defineStep('create_item', 2, { hasPhoto: fc.boolean() }),
  defineStep('edit_price', 4, { targetIndex, amountMinor }),
  defineStep('restock', 2, { targetIndex, quantity }),
  defineStep('recount', 3, { targetIndex, quantity }),
  defineStep('delete_item', 1, { targetIndex }),
  defineStep('sync', 4, {}),
  // Requests take the modes in turn.
  defineStep('set_network', 6, { modes: fc.array(networkMode, { minLength: 1, maxLength: 6 }) }),
  defineStep('lose_commit_responses', 2, {}),
  defineStep('expire_requests', 2, {}),
  defineStep('set_clock', 2, {
    errorMs: fc.constantFrom(0, 3 * MINUTE_MS, -3 * MINUTE_MS, 400 * DAY_MS, -400 * DAY_MS),
  }),
  // After `writeCount` more writes the storage fails, until it is freed or the app is restarted.
  defineStep('fill_disk', 2, { writeCount: fc.nat(12) }),
  defineStep('free_disk', 2, {}),
  defineStep('kill', 4, { writeCount: fc.nat(12) }),
  defineStep('restart', 1, {}),
);

export const scheduleArbitrary = fc.array(stepArbitrary, {
  minLength: 10,
  maxLength: 35,
  size: 'max',
});
