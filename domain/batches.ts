/** Firestore's limit on the values of an `in` filter. */
export const MAX_IN_FILTER_VALUES = 30;

/** Splits `values` in order. Only the last batch can have fewer than `batchSize` values. */
export function splitIntoBatches<Value>(values: readonly Value[], batchSize: number): Value[][] {
  return Array.from({ length: Math.ceil(values.length / batchSize) }, (_value, index) =>
    values.slice(index * batchSize, (index + 1) * batchSize),
  );
}
