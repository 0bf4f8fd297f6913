import { setTimeout as sleep } from 'node:timers/promises';

import {
  Expo,
  type ExpoPushMessage,
  type ExpoPushReceipt,
  type ExpoPushTicket,
} from 'expo-server-sdk';
import * as logger from 'firebase-functions/logger';

import { PRICE_DROP_CHANNEL_ID } from '@/domain/push';

import type { PushSender, PushTicket } from '../dependencies';

/** Expo's limit for one project. */
const MAX_MESSAGES_PER_SECOND = 600;

type Message = ExpoPushMessage & { to: string };

/** Logs any other failure, such as missing FCM or APNs credentials. */
function checkUnregistered(result: ExpoPushTicket | ExpoPushReceipt | undefined): boolean {
  if (result?.status !== 'error') return false;
  if (result.details?.error === 'DeviceNotRegistered') return true;
  logger.error(`Push failed with ${result.details?.error ?? 'an unspecified error'}`);
  return false;
}

/** A failed request is not repeated, because Expo may already have accepted its messages. */
async function sendChunk(expo: Expo, chunk: Message[]): Promise<[Message, ExpoPushTicket?][]> {
  try {
    const tickets = await expo.sendPushNotificationsAsync(chunk);
    return chunk.map((message, index) => [message, tickets[index]]);
  } catch (error) {
    const { code, details } = error as { code?: string; details?: Record<string, string[]> };
    const tokenGroups = code === 'PUSH_TOO_MANY_EXPERIENCE_IDS' ? Object.values(details ?? {}) : [];
    if (tokenGroups.length < 2) {
      logger.error(`Push request of ${chunk.length} messages failed`, error);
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

export function createExpoPushSender(accessToken: string): PushSender {
  const expo = new Expo({ accessToken });

  return {
    async sendMessages(messages) {
      const tickets: PushTicket[] = [];
      const unregisteredTokens: string[] = [];
      const expoMessages: Message[] = [];
      for (const { token, ...content } of messages) {
        if (!Expo.isExpoPushToken(token)) unregisteredTokens.push(token);
        else expoMessages.push({ ...content, to: token, channelId: PRICE_DROP_CHANNEL_ID });
      }

      for (const chunk of expo.chunkPushNotifications(expoMessages) as Message[][]) {
        const [results] = await Promise.all([
          sendChunk(expo, chunk),
          sleep((chunk.length / MAX_MESSAGES_PER_SECOND) * 1000),
        ]);
        for (const [{ to: token }, ticket] of results) {
          if (ticket?.status === 'ok') tickets.push({ token, receiptId: ticket.id });
          else if (checkUnregistered(ticket)) unregisteredTokens.push(token);
        }
      }
      return { tickets, unregisteredTokens };
    },

    async findUnregisteredTokens(tickets) {
      const receiptIds = tickets.map((ticket) => ticket.receiptId);
      const receipts: Record<string, ExpoPushReceipt> = {};
      for (const chunk of expo.chunkPushNotificationReceiptIds(receiptIds)) {
        Object.assign(receipts, await expo.getPushNotificationReceiptsAsync(chunk));
      }
      return tickets
        .filter((ticket) => checkUnregistered(receipts[ticket.receiptId]))
        .map((ticket) => ticket.token);
    },
  };
}
