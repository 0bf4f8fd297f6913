import { AsyncLocalStorage } from 'node:async_hooks';
import { setTimeout as delay } from 'node:timers/promises';

import fc from 'fast-check';

import { createIsolatedProject } from '../../support/admin';
import { loseCommitResponses, setUpItem } from '../support';
import { expectConvergence, expectNoDoubleCount } from './invariants';
import { scheduleArbitrary } from './schedule';
import { addModelItem, createModel, INITIAL_STOCK, USER_STEPS } from './userSteps';

const RUN_COUNT = Number(process.env.SYNC_MODEL_RUN_COUNT ?? 10);
const SEED = Number(process.env.SYNC_MODEL_SEED ?? 1);
const TIMEOUT_PER_RUN_MS = 60_000;
/** A stalled request never ends, so a step waits at most this long for its sync. */
const MAX_SYNC_WAIT_MS = 400;

// Each phone's work runs in its own async context, which selects that phone's clock.
const currentDevice = new AsyncLocalStorage();
const getRealTime = Date.now;
beforeAll(() => {
  Date.now = () => getRealTime() + (currentDevice.getStore()?.clockErrorMs ?? 0);
});
afterAll(() => {
  Date.now = getRealTime;
});

function failWritesAfter(device, writeCount, onFailure = () => {}) {
  let remainingCount = writeCount;
  device.sellerPhone.phone.storage.onBeforeWrite = () => {
    if (remainingCount-- > 0) return;
    onFailure();
    throw new Error('storage is failing');
  };
}

async function restartDevice(device) {
  device.sellerPhone.session.stop();
  device.sellerPhone.phone.storage.onBeforeWrite = null;
  device.isKilled = false;
  await device.sellerPhone.restart();
}

const FAULT_STEPS = {
  sync: ({ sellerPhone }) => void sellerPhone.session.syncNow(),
  set_network({ sellerPhone }, { modes }) {
    let requestCount = 0;
    sellerPhone.phone.network.setMode(() => modes[requestCount++ % modes.length]);
  },
  lose_commit_responses: ({ sellerPhone }) => loseCommitResponses(sellerPhone),
  expire_requests: ({ sellerPhone }) => sellerPhone.expireRequests(),
  set_clock: (device, { errorMs }) => void (device.clockErrorMs = errorMs),
  fill_disk: (device, { writeCount }) => failWritesAfter(device, writeCount),
  free_disk: ({ sellerPhone }) => void (sellerPhone.phone.storage.onBeforeWrite = null),
  kill: (device, { writeCount }) =>
    failWritesAfter(device, writeCount, () => (device.isKilled = true)),
  restart: restartDevice,
};

async function waitForSync({ getState }) {
  const deadlineMs = performance.now() + MAX_SYNC_WAIT_MS;
  while (getState().isSyncing && performance.now() < deadlineMs) await delay(5);
}

async function runStep(model, device, step) {
  if (device.isKilled) await restartDevice(device);
  if (step.type in USER_STEPS) await USER_STEPS[step.type](model, device.sellerPhone, step);
  else await FAULT_STEPS[step.type](device, step);
  if (step.waitsForSync) await waitForSync(device.sellerPhone);
  expectNoDoubleCount(model, device.sellerPhone);
}

async function endFaults(device) {
  if (device.isKilled) await restartDevice(device);
  device.sellerPhone.phone.storage.onBeforeWrite = null;
  await device.sellerPhone.goOnline();
}

async function runSchedule(project, steps) {
  const setup = await setUpItem(INITIAL_STOCK, project);
  const sellerPhones = [setup.phoneA, await setup.addPhone()];
  const devices = sellerPhones.map((sellerPhone) => ({ sellerPhone, clockErrorMs: 0 }));
  const model = createModel();
  addModelItem(model, setup.itemId, false);
  try {
    for (const step of steps) {
      const device = devices[step.phoneIndex];
      await currentDevice.run(device, () => runStep(model, device, step));
    }
    for (const device of [...devices, devices[0]]) {
      await currentDevice.run(device, () => endFaults(device));
    }
    await expectConvergence(model, setup, sellerPhones);

    // What is in memory must also be what is in storage.
    for (const device of devices) {
      device.sellerPhone.phone.network.setMode('stalled');
      await currentDevice.run(device, () => restartDevice(device));
    }
    await expectConvergence(model, setup, sellerPhones);
  } finally {
    await Promise.all(sellerPhones.map((sellerPhone) => sellerPhone.close()));
  }
}

test(
  'two phones and the server agree on every confirmed action after any schedule of faults',
  async () => {
    const project = createIsolatedProject();
    await fc.assert(
      fc.asyncProperty(scheduleArbitrary, (steps) => runSchedule(project, steps)),
      // Timing varies between runs, so shrinking would lose the failure.
      { numRuns: RUN_COUNT, seed: SEED, endOnFailure: true, includeErrorInReport: true },
    );
  },
  RUN_COUNT * TIMEOUT_PER_RUN_MS,
);
