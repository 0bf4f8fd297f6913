import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import {
  Expo,
  type ExpoPushMessage,
  type ExpoPushReceipt,
  type ExpoPushTicket,
} from 'expo-server-sdk';
import * as logger from 'firebase-functions/logger';

import { PRICE_DROP_CHANNEL_ID } from '@/domain/push';

import type { PushMessage, PushSender, PushTicket } from '../dependencies';

/** Expo's limit for one project. */
const MAX_MESSAGES_PER_SECOND = 600;
const REQUEST_TIMEOUT_MS = 15_000;
const RETRY_DELAYS_MS = [1000, 4000];

/** Expo's API has `collapseId` and `tag`, which the types of version 5 of its SDK lack. */
type Message = ExpoPushMessage & { to: string; collapseId: string; tag: string };
type MessageResult = [Message, ExpoPushTicket?];

interface ExpoError {
  statusCode?: number;
  code?: string;
  details?: Record<string, string[]>;
}

function buildExpoMessage({ token, collapseKey, ...content }: PushMessage): Message {
  // `collapseId` replaces a displayed notification on iOS, and `tag` on Android.
  const replacementFields = { collapseId: collapseKey, tag: collapseKey };
  return { ...content, ...replacementFields, to: token, channelId: PRICE_DROP_CHANNEL_ID };
}

function isUnregistered(result: ExpoPushTicket | ExpoPushReceipt | undefined): boolean {
  return result?.status === 'error' && result.details?.error === 'DeviceNotRegistered';
}

/** Logs a failure that an operator must correct, such as missing FCM or APNs credentials. */
function logFailure(result: ExpoPushTicket | ExpoPushReceipt | undefined): void {
  if (result?.status !== 'error' || isUnregistered(result)) return;
  logger.error(`Push failed with ${result.details?.error ?? 'an unspecified error'}`);
}

/** Expo advises a retry after a network error, a 429 or a 5xx status. */
function isTransient({ statusCode }: ExpoError): boolean {
  return statusCode === undefined || statusCode === 429 || statusCode >= 500;
}

/** The SDK has no timeout, and a stalled request would use up the function's own. */
async function rejectAfterTimeout(): Promise<never> {
  await once(AbortSignal.timeout(REQUEST_TIMEOUT_MS), 'abort');
  throw new Error(`push request timed out after ${REQUEST_TIMEOUT_MS} ms`);
}

/** Rejects only after a transient failure. */
async function sendChunk(expo: Expo, chunk: Message[]): Promise<MessageResult[]> {
  try {
    const request = expo.sendPushNotificationsAsync(chunk);
    const tickets = await Promise.race([request, rejectAfterTimeout()]);
    return chunk.map((message, index) => [message, tickets[index]]);
  } catch (error) {
    if (isTransient(error as ExpoError)) throw error;
    const { code, details } = error as ExpoError;
    const tokenGroups = code === 'PUSH_TOO_MANY_EXPERIENCE_IDS' ? Object.values(details ?? {}) : [];
    if (tokenGroups.length < 2) {
      logger.error(`Push request of ${chunk.length} messages was rejected`, error);
      return [];
    }
    // Expo rejects a whole request when one device registered the token of another project.
    const results = tokenGroups.map((tokens) =>
      sendChunk(
        expo,
        chunk.filter((message) => tokens.includes(message.to)),
      ),
    );
    return (await Promise.all(results)).flat();
  }
}

/** Resolves to null when every attempt fails. */
async function sendChunkWithRetries(expo: Expo, chunk: Message[]): Promise<MessageResult[] | null> {
  for (const delayMs of [0, ...RETRY_DELAYS_MS]) {
    await sleep(delayMs);
    try {
      return await sendChunk(expo, chunk);
    } catch (error) {
      logger.warn(`Push request of ${chunk.length} messages failed`, error);
    }
  }
  return null;
}

export function createExpoPushSender(accessToken: string): PushSender {
  const expo = new Expo({ accessToken });

  return {
    async sendMessages(messages) {
      const tickets: PushTicket[] = [];
      const unregisteredTokens: string[] = [];
      const expoMessages: Message[] = [];
      for (const message of messages) {
        if (Expo.isExpoPushToken(message.token)) expoMessages.push(buildExpoMessage(message));
        else unregisteredTokens.push(message.token);
      }

      const chunks = expo.chunkPushNotifications(expoMessages) as Message[][];
      for (const [chunkIndex, chunk] of chunks.entries()) {
        const [results] = await Promise.all([
          sendChunkWithRetries(expo, chunk),
          sleep((chunk.length / MAX_MESSAGES_PER_SECOND) * 1000),
        ]);
        if (!results) {
          const unsentTokens = chunks.slice(chunkIndex).flatMap((each) => each.map(({ to }) => to));
          logger.error(`Expo is unavailable, so ${unsentTokens.length} messages are unsent`);
          return { tickets, unregisteredTokens, unsentTokens };
        }
        for (const [{ to: token }, ticket] of results) {
          if (ticket?.status === 'ok') tickets.push({ token, receiptId: ticket.id });
          if (isUnregistered(ticket)) unregisteredTokens.push(token);
          logFailure(ticket);
        }
      }
      return { tickets, unregisteredTokens, unsentTokens: [] };
    },

    async findUnregisteredTokens(tickets) {
      const receiptIds = tickets.map((ticket) => ticket.receiptId);
      const receipts: Record<string, ExpoPushReceipt> = {};
      for (const chunk of expo.chunkPushNotificationReceiptIds(receiptIds)) {
        Object.assign(receipts, await expo.getPushNotificationReceiptsAsync(chunk));
      }
      Object.values(receipts).forEach(logFailure);
      return tickets
        .filter((ticket) => isUnregistered(receipts[ticket.receiptId]))
        .map((ticket) => ticket.token);
    },
  };
}
