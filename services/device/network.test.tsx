import { createMemoryFileStore } from '@/tests/support/memoryFileStore';
import { createDevice, setActiveDevice } from '@/tests/support/native/device';

import { subscribeToReconnects } from './network';

const OFFLINE = { type: 'NONE', isConnected: false, isInternetReachable: false };
const CELLULAR = { type: 'CELLULAR', isConnected: true, isInternetReachable: true };

function countReconnects(networkStates) {
  const device = createDevice(createMemoryFileStore());
  setActiveDevice(device);
  const listener = jest.fn();
  subscribeToReconnects(listener);
  networkStates.forEach((networkState) => device.events.emit('network', networkState));
  return listener.mock.calls.length;
}

test('subscribeToReconnects ignores a repeated state', () => {
  expect(countReconnects([CELLULAR, CELLULAR, CELLULAR])).toBe(1);
});

test.each([
  ['a lost connection returns', [CELLULAR, OFFLINE, CELLULAR]],
  ['the network changes', [CELLULAR, { ...CELLULAR, type: 'WIFI' }]],
  ['the internet becomes reachable', [{ ...CELLULAR, isInternetReachable: false }, CELLULAR]],
])('subscribeToReconnects calls again when %s', (_description, networkStates) => {
  expect(countReconnects(networkStates)).toBe(2);
});
