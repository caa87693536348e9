import { readFileSync } from 'node:fs';
import path from 'node:path';
import { ROOT_DIRECTORY } from '../../dev/stack/paths';

// The emulator runs any query without an index, but reports the composite index that would serve
// each query on two or more fields. The report does not show the filters' operators.

/**
 * The queries that have only `==` and `in` filters, and no order, as `collection: sorted fields`.
 * Firestore serves them by merging single-field indexes, so they need no composite index.
 */
const EQUALITY_QUERIES = [
  'attempts: batchId, status, studentId, testId',
  'attempts: batchId, status, testId',
  'attempts: batchId, testId',
  'attempts: rank, studentId',
  'attempts: status, testId',
  'attempts: studentId, testId',
  'attendance: isPresent, sessionId',
  'attendance: sessionId, studentId',
  'chatThreads: parentId, teacherId',
  'enrolments: batchId, studentId',
  'handRaises: sessionId, studentId',
  'notificationEvents: content.kind, content.refId',
  'notifications: kind, refId',
  'notifications: read, refId, userId',
  'notifications: read, userId',
  'refunds: invoiceId, studentId',
  'sessions: status, teacherId',
  'studentRanks: batchId, studentId',
  'submissions: assignmentId, batchId, studentId',
  'submissions: assignmentId, late',
  'submissions: assignmentId, status',
  'submissions: assignmentId, studentId',
  'tests: isPerformanceStale, status',
];

interface Index {
  collectionGroup: string;
  queryScope: string;
  fields: { fieldPath: string; order?: string; arrayConfig?: string }[];
}

interface IndexFile {
  indexes: Index[];
  fieldOverrides: { collectionGroup: string; fieldPath: string; indexes: unknown[] }[];
}

export interface IndexUsage {
  reports?: { index: Omit<Index, 'collectionGroup'> & { name: string } }[];
}

/** The order of the leading (equality) fields does not matter, so they are sorted. */
function describeIndex({ collectionGroup, queryScope, fields }: Index): string {
  const descriptions = fields.map(
    field => `${field.fieldPath} ${field.order ?? field.arrayConfig}`,
  );
  const orderedDescriptions = [...descriptions.slice(0, -1).sort(), descriptions.at(-1)];
  return `${collectionGroup} ${queryScope}: ${orderedDescriptions.join(', ')}`;
}

function isServedByMerging({ collectionGroup, fields }: Index, indexFile: IndexFile): boolean {
  const fieldPaths = fields.map(field => field.fieldPath).sort();
  const hasExemptedField = indexFile.fieldOverrides.some(
    override =>
      override.collectionGroup === collectionGroup &&
      override.indexes.length === 0 &&
      fieldPaths.includes(override.fieldPath),
  );
  return (
    !hasExemptedField && EQUALITY_QUERIES.includes(`${collectionGroup}: ${fieldPaths.join(', ')}`)
  );
}

/** Throws when a reported query needs a composite index that firestore.indexes.json lacks. */
export function assertIndexesDeclared({ reports = [] }: IndexUsage): void {
  const indexFile: IndexFile = JSON.parse(
    readFileSync(path.join(ROOT_DIRECTORY, 'firestore.indexes.json'), 'utf8'),
  );
  const declaredDescriptions = indexFile.indexes.map(describeIndex);
  const missingDescriptions = reports
    .map(({ index: { name, queryScope, fields } }) => ({
      collectionGroup: name.split('/').at(-3)!,
      queryScope,
      fields: fields.filter(field => field.fieldPath !== '__name__'),
    }))
    .filter(index => !isServedByMerging(index, indexFile))
    .map(describeIndex)
    .filter(description => !declaredDescriptions.includes(description));

  if (missingDescriptions.length > 0) {
    throw new Error(
      'Declare these indexes in firestore.indexes.json. List a query that has only equality ' +
        `filters in EQUALITY_QUERIES instead.\n${missingDescriptions.join('\n')}`,
    );
  }
}
