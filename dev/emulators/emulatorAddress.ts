// Imported by the dev entry points as well as by the scripts, so it uses no Node module.

export const PROJECT_ID = 'demo-etala';
export const FUNCTIONS_REGION = 'europe-west1';

/** Locates one emulator set, which listens on consecutive ports from `basePort`. */
export interface EmulatorAddress {
  host: string;
  basePort: number;
}

export function getEmulatorPorts({ basePort }: EmulatorAddress) {
  return {
    firestore: basePort,
    auth: basePort + 1,
    functions: basePort + 2,
    hub: basePort + 3,
    logging: basePort + 4,
    firestoreWebSocket: basePort + 5,
    eventarc: basePort + 6,
    tasks: basePort + 7,
    inspector: basePort + 8,
  };
}

export function buildFunctionsBaseUrl(host: string, port: number): string {
  return `http://${host}:${port}/${PROJECT_ID}/${FUNCTIONS_REGION}`;
}

export function getFunctionsBaseUrl(address: EmulatorAddress): string {
  return buildFunctionsBaseUrl(address.host, getEmulatorPorts(address).functions);
}

export function getPublicBaseUrl(address: EmulatorAddress): string {
  return `${getFunctionsBaseUrl(address)}/web`;
}

/** Reads the address of the running emulator set, which the scripts put in the environment. */
export function readEmulatorAddress(): EmulatorAddress {
  const host = process.env.EXPO_PUBLIC_EMULATOR_HOST;
  const basePort = Number(process.env.EXPO_PUBLIC_EMULATOR_BASE_PORT);
  if (!host || !basePort) {
    throw new Error(
      'EXPO_PUBLIC_EMULATOR_HOST and EXPO_PUBLIC_EMULATOR_BASE_PORT are not set: start through "npm test" or "npm run dev"',
    );
  }
  return { host, basePort };
}
