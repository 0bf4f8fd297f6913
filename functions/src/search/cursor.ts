import { z } from 'zod';

import { MAX_SEARCH_TEXT_LENGTH } from '@/domain/limits';
import { documentIdSchema } from '@/domain/searchRequest';

import { createInvalidRequestError } from '../callable/parseRequest';

export const listingCursorSchema = z.object({
  id: documentIdSchema,
  listed_at: z.number(),
  price_minor: z.int(),
  /** Later pages of a corrected query continue with the same correction. */
  correctedText: z.string().max(MAX_SEARCH_TEXT_LENGTH).optional(),
});

export const storeCursorSchema = z.object({ id: documentIdSchema, item_count: z.int() });

/** Encodes the fields of `position` that `schema` lists as URL-safe text. */
export function encodeCursor<Position>(schema: z.ZodType<Position>, position: Position): string {
  return Buffer.from(JSON.stringify(schema.parse(position))).toString('base64url');
}

export function decodeCursor<Position>(schema: z.ZodType<Position>, cursor: string): Position {
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw createInvalidRequestError('cursor must be the value of a previous response');
  }
}
