interface EditableRecord {
  updated_at: number;
  field_updated_at: Record<string, number>;
}

/**
 * Keeps the `changes` whose field has no newer edit, and returns them with the record's new
 * timestamps. Returns null when every change is stale or was already applied.
 */
export function selectNewestChanges<Changes extends object>(
  record: EditableRecord,
  changes: Changes,
  timestamp: number,
) {
  const newestEntries = Object.entries(changes).filter(
    ([field, value]) => value !== undefined && timestamp > (record.field_updated_at[field] ?? 0),
  );
  if (newestEntries.length === 0) return null;
  return {
    changes: Object.fromEntries(newestEntries) as Changes,
    timestamps: {
      updated_at: Math.max(record.updated_at, timestamp),
      field_updated_at: {
        ...record.field_updated_at,
        ...Object.fromEntries(newestEntries.map(([field]) => [field, timestamp])),
      },
    },
  };
}
