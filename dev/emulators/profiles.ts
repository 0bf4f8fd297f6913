import path from 'node:path';

import { getEmulatorPorts, PROJECT_ID, type EmulatorAddress } from './emulatorAddress';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const LOOPBACK_HOST = '127.0.0.1';

// All ports lie within a range of 100, so offsets that are multiples of 100 never overlap.
const PROFILE_PORTS = {
  development: { metro: 8081, emulators: 8090 },
  test: { metro: 8109, emulators: 8110 },
  benchmark: { metro: 8129, emulators: 8130 },
  screenshots: { metro: 8149, emulators: 8150 },
};

/** One command's emulator set. Each has its own ports and files, so they can run together. */
export interface Profile {
  address: EmulatorAddress;
  metroPort: number;
  outputDirectory: string;
}

function readPortOffset(): number {
  const text = process.env.DEV_PORT_OFFSET ?? '0';
  if (!/^\d{1,4}$/.test(text)) {
    throw new Error(`DEV_PORT_OFFSET must be an integer from 0 to 9999, received "${text}"`);
  }
  return Number(text);
}

export function getProfile(name: keyof typeof PROFILE_PORTS): Profile {
  const portOffset = readPortOffset();
  const host = (name === 'development' && process.env.DEV_HOST) || LOOPBACK_HOST;
  return {
    address: { host, basePort: PROFILE_PORTS[name].emulators + portOffset },
    metroPort: PROFILE_PORTS[name].metro + portOffset,
    outputDirectory: path.join(ROOT_DIRECTORY, 'dev/output', name),
  };
}

/** Points this process and its children (Admin SDK, Jest, Metro) at the emulators of `profile`. */
export function applyProfileEnvironment({ address }: Profile): void {
  const ports = getEmulatorPorts(address);
  Object.assign(process.env, {
    EXPO_PUBLIC_EMULATOR_HOST: address.host,
    EXPO_PUBLIC_EMULATOR_BASE_PORT: String(address.basePort),
    FIRESTORE_EMULATOR_HOST: `${address.host}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${address.host}:${ports.auth}`,
    GCLOUD_PROJECT: PROJECT_ID,
    // Stops the Admin SDK from probing for a Google Cloud host.
    METADATA_SERVER_DETECTION: 'none',
  });
}
