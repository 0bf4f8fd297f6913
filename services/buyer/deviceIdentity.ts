import { signInAnonymously, type Auth, type UserCredential } from 'firebase/auth';

/** The buyer's invisible account. Its uid is the `device_id` of the buyer's documents. */
export interface DeviceIdentity {
  /** Resolves to null when the phone has no account. It never creates one. */
  findDeviceId(): Promise<string | null>;
  getOrCreateDeviceId(): Promise<string>;
}

export function createDeviceIdentity(auth: Auth): DeviceIdentity {
  let pendingSignIn: Promise<UserCredential> | null = null;

  async function findDeviceId() {
    await auth.authStateReady();
    return auth.currentUser?.uid ?? null;
  }

  async function getOrCreateDeviceId() {
    const deviceId = await findDeviceId();
    if (deviceId) return deviceId;
    // A sign-in can outlive its caller's timeout, and a second one would replace its account.
    pendingSignIn ??= signInAnonymously(auth).finally(() => (pendingSignIn = null));
    return (await pendingSignIn).user.uid;
  }

  return { findDeviceId, getOrCreateDeviceId };
}
