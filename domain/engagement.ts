import { z } from 'zod';

import { LANGUAGES } from './language';

// A buyer's documents. `device_id` is the anonymous uid, and times are epoch milliseconds.

export const REPORT_REASONS = ['scam', 'wrong_price', 'offensive', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

/** The id of a device's favourite or report, which allows one of each per target. */
export function buildDeviceDocumentId(deviceId: string, targetId: string): string {
  return `${deviceId}_${targetId}`;
}

/** `devices/{device_id}`. */
export const deviceSchema = z.object({
  push_token: z.string().nullable(),
  language: z.enum(LANGUAGES),
});
export type Device = z.infer<typeof deviceSchema>;

/** `favourites/{device_id}_{target_id}`. */
export const favouriteSchema = z.object({
  device_id: z.string(),
  kind: z.enum(['item', 'store']),
  target_id: z.string(),
  saved_price_minor: z.int().nullable(),
  created_at: z.number(),
});
export type Favourite = z.infer<typeof favouriteSchema>;

/** `reports/{device_id}_{item_id}`. */
export const reportSchema = z.object({
  device_id: z.string(),
  item_id: z.string(),
  reason: z.enum(REPORT_REASONS),
  created_at: z.number(),
});
export type Report = z.infer<typeof reportSchema>;

/** `notices/{id}`. It repeats the item's name and cover so that the list needs no second read. */
export const noticeSchema = z.object({
  id: z.string(),
  device_id: z.string(),
  item_id: z.string(),
  store_id: z.string(),
  item_name: z.string(),
  photo_url: z.string().nullable(),
  currency: z.string(),
  old_minor: z.int(),
  new_minor: z.int(),
  read: z.boolean(),
  created_at: z.number(),
});
export type Notice = z.infer<typeof noticeSchema>;

/** The `data` payload of a price-drop push. */
export const pushDataSchema = z.object({ item_id: z.string() });
