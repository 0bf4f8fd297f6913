import { z } from 'zod';

import type { ParseResult } from '@/domain/parseResult';

import type { KeyValueStorage } from './dependencies';
import { STORAGE_FORMAT_VERSION } from './storageKeys';

export type ValueStorage = Pick<KeyValueStorage, 'getItem' | 'setItem' | 'removeItem'>;

const envelopeSchema = z.object({ version: z.literal(STORAGE_FORMAT_VERSION), value: z.unknown() });

/** Reads a value of `writeVersioned`. Another version or a failed validation is `unreadable`. */
export async function readVersioned<Value>(
  storage: ValueStorage,
  key: string,
  schema: z.ZodType<Value>,
): Promise<ParseResult<Value, 'missing' | 'unreadable'>> {
  const text = await storage.getItem(key);
  if (text === null) return { errorCode: 'missing' };
  try {
    return { value: schema.parse(envelopeSchema.parse(JSON.parse(text)).value) };
  } catch {
    return { errorCode: 'unreadable' };
  }
}

/** `readVersioned` for a value that can be rebuilt: a missing or unreadable one is null. */
export async function readVersionedOrNull<Value>(
  storage: ValueStorage,
  key: string,
  schema: z.ZodType<Value>,
): Promise<Value | null> {
  const result = await readVersioned(storage, key, schema);
  return 'value' in result ? result.value : null;
}

export function writeVersioned(storage: ValueStorage, key: string, value: unknown): Promise<void> {
  return storage.setItem(key, JSON.stringify({ version: STORAGE_FORMAT_VERSION, value }));
}
