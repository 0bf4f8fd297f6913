import { randomInt, randomUUID } from 'node:crypto';

import { deleteApp } from 'firebase/app';

import { createCity } from '@/domain/city';
import { loadPersistedStore } from '@/state/persistedStore';
import { preferencesDefinition } from '@/state/preferences';
import { createMemoryStorage, type MemoryStorage } from '@/tests/support/memoryStorage';

import { DEMO_CITIES } from '../../demo/demoCities';
import { getDemoSellerId } from '../../demo/demoIds';
import { signInAsSeller } from '../../demo/signInAsSeller';
import { writeSeller } from '../../demo/writeRecords';
import { createEmulatorClient } from '../../emulators/connectEmulators';
import { getEmulatorPorts, readEmulatorAddress } from '../../emulators/emulatorAddress';
import { createMemoryAuthPersistence } from '../../fakes/memoryAuthPersistence';
import { createDevServerContext } from '../../functions/createDevServerContext';
import type { Scenario } from './scenario';

async function signInSeller(storage: MemoryStorage, storeSlug: string): Promise<void> {
  const context = createDevServerContext();
  const sellerId = storeSlug === 'new' ? randomUUID() : getDemoSellerId(storeSlug);
  if (storeSlug === 'new') {
    await writeSeller(context, { id: sellerId, phone: `+22507${randomInt(1e7, 1e8)}` });
  }
  const address = readEmulatorAddress();
  const connection = { host: address.host, ports: getEmulatorPorts(address) };
  const client = createEmulatorClient(
    'seller',
    connection,
    createMemoryAuthPersistence(storage.values),
  );
  await signInAsSeller({ auth: client.auth, storage }, sellerId);
  await deleteApp(client.app);
}

/** Builds the localStorage entries of a phone that has chosen a city and perhaps signed in. */
export async function buildInitialStorage({ city = 'abidjan', seller }: Scenario) {
  const storage = createMemoryStorage();
  if (city) {
    const { countryCode, name } = DEMO_CITIES[city];
    const preferences = await loadPersistedStore(storage, preferencesDefinition);
    preferences.setState({ city: createCity(countryCode, name) });
  }
  if (seller) await signInSeller(storage, seller);
  return [...storage.values].map(([name, value]) => ({ name, value }));
}
