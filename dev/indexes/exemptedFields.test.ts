import { readdirSync, readFileSync } from 'node:fs';

import indexFile from '@/firestore.indexes.json';
import { COLLECTIONS } from '@/functions/src/collections';

// Most collections exempt all fields from single-field indexes, and the emulator's usage report
// omits single-field queries. So this reads the queried fields from the source.

const { indexes, fieldOverrides } = indexFile;

const indexedFieldPaths = [
  ...indexes.flatMap(({ fields }) => fields),
  ...fieldOverrides.filter((override) => override.indexes.length > 0),
].map(({ fieldPath }) => fieldPath);

function isIndexedByDefault(collectionKey: string): boolean {
  return !fieldOverrides.some(
    ({ collectionGroup, fieldPath }) =>
      collectionGroup === COLLECTIONS[collectionKey] && fieldPath === '*',
  );
}

function findUnindexedFields(source: string): string[] {
  const findMatches = (pattern: RegExp) => [...source.matchAll(pattern)].map((match) => match[1]);
  if (findMatches(/\bCOLLECTIONS\.(\w+)/g).some(isIndexedByDefault)) return [];
  const queriedFields = findMatches(/\b(?:where|orderBy)\(\s*'([^']+)'/g);
  return queriedFields.filter((fieldPath) => !indexedFieldPaths.includes(fieldPath));
}

test('a query on an exempted field is detected', () => {
  const source = "firestore.collection(COLLECTIONS.items).where('barcode', '==', barcode)";

  expect(findUnindexedFields(source)).toEqual(['barcode']);
});

test.each(['services', 'functions/src'])(
  'every field that %s queries has an index',
  (directory) => {
    const unindexedFields = readdirSync(directory, { recursive: true, encoding: 'utf8' })
      .filter((fileName) => /(?<!\.test)\.tsx?$/.test(fileName))
      .flatMap((fileName) =>
        findUnindexedFields(readFileSync(`${directory}/${fileName}`, 'utf8')).map(
          (fieldPath) => `${fileName}: ${fieldPath}`,
        ),
      );

    expect(unindexedFields).toEqual([]);
  },
);
