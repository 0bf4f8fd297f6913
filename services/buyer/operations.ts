import { z } from 'zod';

import { deviceSchema, reportSchema } from '@/domain/engagement';
import { savedFavouriteSchema } from '@/domain/savedFavourite';

export const buyerOperationSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('save_favourite'), favourite: savedFavouriteSchema }),
  z.object({ type: z.literal('remove_favourite'), target_id: z.string() }),
  z.object({ type: z.literal('report_item'), report: reportSchema.omit({ device_id: true }) }),
  z.object({ type: z.literal('read_notices'), notice_ids: z.array(z.string()) }),
  z.object({ type: z.literal('register_device'), device: deviceSchema }),
]);
export type BuyerOperation = z.infer<typeof buyerOperationSchema>;

/** A committed operation, and the anonymous uid under which the server holds it. */
export const buyerResultSchema = z.object({
  operation: buyerOperationSchema,
  device_id: z.string(),
});
export type BuyerResult = z.infer<typeof buyerResultSchema>;

/** Operations with the same key overwrite one document, so they must be sent in order. */
export function getOrderingKey(operation: BuyerOperation): string | null {
  switch (operation.type) {
    case 'save_favourite':
      return operation.favourite.target.id;
    case 'remove_favourite':
      return operation.target_id;
    case 'register_device':
      return operation.type;
    default:
      return null;
  }
}
