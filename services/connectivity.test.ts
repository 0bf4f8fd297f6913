import { createConnectivity, NetworkError } from './connectivity';

const stallRequest = () => new Promise(() => {});

test('runRequest rejects a request that exceeds its timeout', async () => {
  await expect(createConnectivity().runRequest(stallRequest, 1)).rejects.toThrow(NetworkError);
});

test('a timeout marks the phone as offline', async () => {
  const connectivity = createConnectivity();
  await connectivity.runRequest(stallRequest, 1).catch(() => {});

  expect(connectivity.store.getState().isOnline).toBe(false);
});

test('a rejection from the server marks the phone as online', async () => {
  const connectivity = createConnectivity();
  connectivity.store.setState({ isOnline: false });
  await connectivity
    .runRequest(() => Promise.reject({ code: 'permission-denied' }))
    .catch(() => {});

  expect(connectivity.store.getState().isOnline).toBe(true);
});
