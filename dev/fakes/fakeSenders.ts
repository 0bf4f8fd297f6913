import type { Firestore } from 'firebase-admin/firestore';

import type { PushMessage, PushSender, SmsGateway } from '@/functions/src/dependencies';

import { waitUntil } from '../scripts/waitUntil';

// The fakes run in the emulator's process. They print each message for a developer, and store it
// in Firestore for the tests.

export const MESSAGE_LOG_PREFIX = '[message]';
const SMS_COLLECTION = 'dev_sms_messages';
const PUSH_COLLECTION = 'dev_push_messages';

export function createFakeSmsGateway(getFirestore: () => Firestore): SmsGateway {
  return {
    async sendMessage(phone, text) {
      console.log(`${MESSAGE_LOG_PREFIX} SMS to ${phone}: ${text}`);
      await getFirestore().collection(SMS_COLLECTION).doc(phone).set({ text });
    },
  };
}

export function createFakePushSender(getFirestore: () => Firestore): PushSender {
  return {
    async sendMessages(messages) {
      for (const message of messages) {
        console.log(`${MESSAGE_LOG_PREFIX} Push: ${message.title}: ${message.body}`);
        await getFirestore().collection(PUSH_COLLECTION).add(message);
      }
      return { tickets: [], unregisteredTokens: [] };
    },
    findUnregisteredTokens: () => Promise.resolve([]),
  };
}

/** Waits for an SMS to `phone`, removes it, and returns the sign-in code that it starts with. */
export function takeSignInCode(firestore: Firestore, phone: string): Promise<string> {
  const reference = firestore.collection(SMS_COLLECTION).doc(phone);
  return waitUntil(async () => {
    const text = (await reference.get()).get('text') as string | undefined;
    const code = text?.match(/\d{6}/)?.[0];
    if (!code) throw new Error(`no SMS with a sign-in code was sent to ${phone}`);
    await reference.delete();
    return code;
  });
}

export async function listPushMessages(firestore: Firestore, token: string) {
  const { docs } = await firestore.collection(PUSH_COLLECTION).where('token', '==', token).get();
  return docs.map((document) => document.data() as PushMessage);
}
