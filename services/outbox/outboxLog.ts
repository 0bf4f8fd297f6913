import { z } from 'zod';

import type { KeyValueStorage } from '../dependencies';
import { readVersioned, writeVersioned, type ValueStorage } from '../versionedStorage';

export interface OutboxEntry<Operation, Result> {
  id: string;
  sequence: number;
  operation: Operation;
  /** Present once the server has committed the operation. */
  result?: Result;
  attempts: number;
  rejection_code: string | null;
}

export interface OutboxLogOptions<Operation, Result> {
  storage: ValueStorage & Pick<KeyValueStorage, 'getAllKeys'>;
  keyPrefix: string;
  operationSchema: z.ZodType<Operation>;
  resultSchema: z.ZodType<Result>;
}

// The entries are those of `sequences`, then an unbroken run from `next_sequence`. An append
// therefore writes only its own key, a removal lists only the entries that it has overtaken, and
// only an unreadable index calls for `getAllKeys`.
const indexSchema = z.object({ sequences: z.array(z.int()), next_sequence: z.int() });
type Index = z.infer<typeof indexSchema>;

/** The outbox's entries in storage, one key each. The caller serialises calls. */
export function createOutboxLog<Operation, Result>(options: OutboxLogOptions<Operation, Result>) {
  type Entry = OutboxEntry<Operation, Result>;
  const { storage, keyPrefix } = options;
  const indexKey = `${keyPrefix}index`;
  const entrySchema = z.object({
    id: z.string(),
    sequence: z.int(),
    operation: options.operationSchema,
    result: options.resultSchema.optional(),
    attempts: z.int(),
    rejection_code: z.string().nullable(),
  });
  let index: Index = { sequences: [], next_sequence: 0 };
  let nextSequence = 0;

  const readEntry = (sequence: number) => readVersioned(storage, keyPrefix + sequence, entrySchema);
  const writeEntry = (entry: Entry) => writeVersioned(storage, keyPrefix + entry.sequence, entry);

  async function loadIndex(): Promise<Index> {
    const read = await readVersioned(storage, indexKey, indexSchema);
    if ('value' in read) return read.value;
    if (read.errorCode === 'missing') return { sequences: [], next_sequence: 0 };

    const storedSequences = (await storage.getAllKeys())
      .filter((key) => key.startsWith(keyPrefix) && key !== indexKey)
      .map((key) => Number(key.slice(keyPrefix.length)))
      .sort((first, second) => first - second);
    return { sequences: storedSequences, next_sequence: (storedSequences.at(-1) ?? -1) + 1 };
  }

  async function loadEntries() {
    index = await loadIndex();
    const reads = await Promise.all(index.sequences.map(readEntry));
    for (nextSequence = index.next_sequence; ; nextSequence++) {
      const read = await readEntry(nextSequence);
      if ('errorCode' in read && read.errorCode === 'missing') break;
      reads.push(read);
    }
    const entries: Entry[] = reads.flatMap((read) => ('value' in read ? [read.value] : []));
    return { entries, unreadableCount: reads.length - entries.length };
  }

  async function appendEntry(id: string, operation: Operation): Promise<Entry> {
    const entry = { id, sequence: nextSequence, operation, attempts: 0, rejection_code: null };
    await writeEntry(entry);
    nextSequence += 1;
    return entry;
  }

  /**
   * Removes `entries`, given in sequence order, atomically. `onRemoved` runs as soon as a restart
   * would not load them.
   */
  async function removeEntries(entries: Entry[], onRemoved: () => void) {
    const removed = new Set(entries.map((entry) => entry.sequence));
    const runStart = Math.max(index.next_sequence, (entries.at(-1)?.sequence ?? -1) + 1);
    const sequences = [...index.sequences];
    for (let sequence = index.next_sequence; sequence < runStart; sequence++) {
      sequences.push(sequence);
    }
    const newIndex = {
      sequences: sequences.filter((sequence) => !removed.has(sequence)),
      next_sequence: runStart,
    };
    await writeVersioned(storage, indexKey, newIndex);
    index = newIndex;
    onRemoved();
    await Promise.all([...removed].map((sequence) => storage.removeItem(keyPrefix + sequence)));
  }

  return { loadEntries, appendEntry, writeEntry, removeEntries };
}
