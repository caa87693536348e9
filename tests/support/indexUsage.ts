import { readFileSync } from 'node:fs';
import path from 'node:path';
import { ROOT_DIRECTORY } from '../../dev/stack/paths';

// The emulator runs any query without an index, but reports the composite index that each one uses.

// A query with only equality filters needs no composite index, but the report does not show a
// filter's operator. These fields (IDs, states, flags and rank) are never sorted.
const EQUALITY_FIELD = /(Id|status|state|type|kind|role|read|late|rank|__name__)$|^is[A-Z]/;

interface IndexField {
  fieldPath: string;
  order?: string;
  arrayConfig?: string;
}

interface DeclaredIndex {
  collectionGroup: string;
  queryScope: string;
  fields: IndexField[];
}

export interface IndexUsage {
  reports?: { index: { name: string; queryScope: string; fields: IndexField[] } }[];
}

/** The order of the leading (equality) fields does not matter, so they are sorted. */
function describeIndex(collection: string, queryScope: string, fields: IndexField[]): string {
  const descriptions = fields
    .filter(({ fieldPath }) => fieldPath !== '__name__')
    .map(({ fieldPath, order, arrayConfig }) => `${fieldPath} ${order ?? arrayConfig}`);
  const lastDescription = descriptions.pop();
  return `${collection} ${queryScope}: ${[...descriptions.sort(), lastDescription].join(', ')}`;
}

function listDeclaredIndexes(): string[] {
  const { indexes } = JSON.parse(
    readFileSync(path.join(ROOT_DIRECTORY, 'firestore.indexes.json'), 'utf8'),
  );
  return (indexes as DeclaredIndex[]).map(index =>
    describeIndex(index.collectionGroup, index.queryScope, index.fields),
  );
}

/** Throws when a query used a composite index that firestore.indexes.json lacks. */
export function assertIndexesDeclared({ reports = [] }: IndexUsage): void {
  const declaredIndexes = listDeclaredIndexes();
  const missingIndexes = reports
    .filter(({ index }) => !index.fields.every(({ fieldPath }) => EQUALITY_FIELD.test(fieldPath)))
    .map(({ index }) =>
      describeIndex(index.name.split('/').at(-3)!, index.queryScope, index.fields),
    )
    .filter(description => !declaredIndexes.includes(description));
  if (missingIndexes.length > 0) {
    throw new Error(`firestore.indexes.json lacks these indexes:\n${missingIndexes.join('\n')}`);
  }
}
