import { z } from 'zod';

import { getEmulatorPorts, readEmulatorAddress } from '../emulators/emulatorAddress';

const indexFieldSchema = z.object({
  fieldPath: z.string(),
  order: z.string().optional(),
  arrayConfig: z.string().optional(),
});
type IndexField = z.infer<typeof indexFieldSchema>;

const indexSchema = z.object({
  collectionGroup: z.string(),
  queryScope: z.string(),
  fields: z.array(indexFieldSchema),
});
export type Index = z.infer<typeof indexSchema>;

/** firestore.indexes.json. */
export const indexFileSchema = z.object({
  indexes: z.array(indexSchema),
  fieldOverrides: z
    .array(
      z.object({
        collectionGroup: z.string(),
        fieldPath: z.string(),
        indexes: z.array(
          indexFieldSchema
            .omit({ fieldPath: true })
            .extend({ queryScope: z.string().default('COLLECTION') }),
        ),
      }),
    )
    .default([]),
});

const usageResponseSchema = z.object({
  reports: z
    .array(
      z.object({ index: indexSchema.omit({ collectionGroup: true }).extend({ name: z.string() }) }),
    )
    .default([]),
});

/** Lists the indexes that the queries run so far in `projectId` would need in production. */
export async function fetchRequiredIndexes(projectId: string): Promise<Index[]> {
  const address = readEmulatorAddress();
  const origin = `http://${address.host}:${getEmulatorPorts(address).firestore}`;
  const database = `projects/${projectId}/databases/(default)`;
  const response = await fetch(
    `${origin}/emulator/v1/projects/${projectId}:indexUsage?database=${database}`,
  );
  if (!response.ok) throw new Error(`indexUsage of ${projectId} has status ${response.status}`);
  return usageResponseSchema.parse(await response.json()).reports.map(({ index }) => ({
    collectionGroup: index.name.split('/').at(-3) ?? '',
    queryScope: index.queryScope,
    fields: removeImplicitNameField(index.fields),
  }));
}

/** Every index ends with the document name, in the direction of its last field. */
function removeImplicitNameField(fields: IndexField[]): IndexField[] {
  const [previousField, lastField] = fields.slice(-2);
  const isImplicit =
    lastField?.fieldPath === '__name__' &&
    lastField.order === (previousField?.order ?? 'ASCENDING');
  return isImplicit ? fields.slice(0, -1) : fields;
}

function formatFields(fields: IndexField[]): string[] {
  return fields.map(({ fieldPath, order, arrayConfig }) => `${fieldPath} ${order ?? arrayConfig}`);
}

/**
 * Counts the leading fields that an index may hold in any order. The report lists the array filter,
 * then the equality filters alphabetically, and does not mark where the sort fields begin.
 */
function countEqualityFields(fields: IndexField[]): number {
  return fields.findIndex((field, index) => {
    if (index === fields.length - 1 || field.order === 'DESCENDING') return true;
    const previousField = fields[index - 1];
    return previousField?.order !== undefined && previousField.fieldPath > field.fieldPath;
  });
}

function isServedBy(required: Index, declared: Index): boolean {
  const equalityCount = countEqualityFields(required.fields);
  const buildKey = ({ collectionGroup, queryScope, fields }: Index) => {
    const names = formatFields(removeImplicitNameField(fields));
    const equalityNames = names.splice(0, equalityCount).sort();
    return [collectionGroup, queryScope, ...equalityNames, ...names].join();
  };
  return buildKey(required) === buildKey(declared);
}

export function findMissingIndexes(
  requiredIndexes: Index[],
  indexFile: z.infer<typeof indexFileSchema>,
): Index[] {
  const singleFieldIndexes = indexFile.fieldOverrides.flatMap(
    ({ collectionGroup, fieldPath, indexes }) =>
      indexes.map(({ queryScope, ...field }) => ({
        collectionGroup,
        queryScope,
        fields: [{ fieldPath, ...field }],
      })),
  );
  const declaredIndexes = [...indexFile.indexes, ...singleFieldIndexes];
  return requiredIndexes.filter(
    (required) => !declaredIndexes.some((declared) => isServedBy(required, declared)),
  );
}
