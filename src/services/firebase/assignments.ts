import {
  AppError,
  getSubmissionId,
  hasErrorCode,
  MAX_FILTER_VALUE_COUNT,
  splitIntoChunks,
  type Assignment,
  type Enrolment,
  type StudentAssignment,
  type Submission,
  type SubmissionStatus,
} from '@lamplight/domain';
import {
  collection,
  doc,
  getCountFromServer,
  limit,
  orderBy,
  query,
  serverTimestamp,
  where,
  type Query,
  type QueryConstraint,
} from 'firebase/firestore';
import { combineSubscriptions, mapSubscription, type Subscription } from '../subscription';
import { switchSubscription } from '../switchSubscription';
import { createBatchService } from './batches';
import type { FirebaseClient } from './client';
import { mapErrors } from './errors';
import {
  fetchDocument,
  fetchDocuments,
  subscribeInBatches,
  subscribeToDocument,
  subscribeToQuery,
} from './reads';
import { setDocumentOnce } from './writes';

export interface AssignmentFilter {
  batchIds: string[];
  /** When set, the list starts at this `dueAt` and ascends. Otherwise the latest is first. */
  minDueAt?: number;
}

export type NewSubmission = Pick<
  Submission,
  'assignmentId' | 'batchId' | 'studentId' | 'studentName' | 'pageUrls' | 'revisionId'
>;

export interface RosterEntry extends Enrolment {
  hasSubmitted: boolean;
}

export interface AssignmentService {
  subscribeToAssignment(assignmentId: string): Subscription<Assignment | null>;
  subscribeToAssignments(filter: AssignmentFilter, maxCount: number): Subscription<Assignment[]>;
  subscribeToStudentAssignments(
    studentId: string,
    filter: AssignmentFilter,
    maxCount: number,
  ): Subscription<StudentAssignment[]>;
  subscribeToSubmission(submissionId: string): Subscription<Submission | null>;
  /**
   * Idempotent for one `revisionId`. Rejects with `submission_graded` after grading, and with
   * `not_found` when the assignment is deleted.
   */
  submitPages(submission: NewSubmission): Promise<void>;

  // For the batch's teachers. Submissions are ordered oldest first.
  subscribeToSubmissions(
    assignment: Assignment,
    status: SubmissionStatus,
    maxCount: number,
  ): Subscription<Submission[]>;
  subscribeToUngradedSubmissions(batchIds: string[], maxCount: number): Subscription<Submission[]>;
  subscribeToRoster(assignment: Assignment, maxCount: number): Subscription<RosterEntry[]>;
  fetchNextUngradedSubmission(assignment: Assignment): Promise<Submission | null>;
  countSubmissions(assignment: Assignment, status: SubmissionStatus): Promise<number>;
}

export function createAssignmentService(client: FirebaseClient): AssignmentService {
  const { firestore } = client;
  const { subscribeToEnrolments } = createBatchService(client);

  function querySubmissions(...constraints: QueryConstraint[]): Query {
    return query(collection(firestore, 'submissions'), ...constraints);
  }

  function queryByAssignment({ id, batchId }: Assignment): Query {
    return querySubmissions(where('batchId', '==', batchId), where('assignmentId', '==', id));
  }

  function queryByStatus(assignment: Assignment, status: SubmissionStatus): Query {
    return query(
      queryByAssignment(assignment),
      where('status', '==', status),
      orderBy('submittedAt'),
    );
  }

  /** The submissions of `baseQuery` whose `field` is one of `values`, keyed by that field. */
  function subscribeToMatches(
    baseQuery: Query,
    field: 'assignmentId' | 'studentId',
    values: string[],
  ): Subscription<Map<string, Submission>> {
    const chunkSubscriptions = splitIntoChunks(values, MAX_FILTER_VALUE_COUNT).map(chunk =>
      subscribeToQuery<Submission>(
        query(baseQuery, where(field, 'in', chunk), limit(chunk.length)),
      ),
    );
    return mapSubscription(
      combineSubscriptions(chunkSubscriptions),
      chunks => new Map(chunks.flat().map(submission => [submission[field], submission])),
    );
  }

  function subscribeToAssignments(
    { batchIds, minDueAt }: AssignmentFilter,
    maxCount: number,
  ): Subscription<Assignment[]> {
    return subscribeInBatches(
      query(
        collection(firestore, 'assignments'),
        ...(minDueAt === undefined
          ? [orderBy('dueAt', 'desc')]
          : [where('dueAt', '>=', minDueAt), orderBy('dueAt')]),
        limit(maxCount),
      ),
      batchIds,
    );
  }

  /** The rules refuse a submission to a deleted assignment as `permission_denied`. */
  async function rejectSubmission(error: unknown, assignmentId: string): Promise<never> {
    const isDeleted =
      hasErrorCode(error, 'permission_denied') &&
      (await fetchDocument(doc(firestore, 'assignments', assignmentId))) === null;
    throw isDeleted ? new AppError('not_found', `assignment ${assignmentId} is deleted`) : error;
  }

  return {
    subscribeToAssignments,

    subscribeToAssignment: assignmentId =>
      subscribeToDocument(doc(firestore, 'assignments', assignmentId)),

    subscribeToStudentAssignments: (studentId, filter, maxCount) =>
      switchSubscription(subscribeToAssignments(filter, maxCount), assignments =>
        mapSubscription(
          subscribeToMatches(
            querySubmissions(where('studentId', '==', studentId)),
            'assignmentId',
            assignments.map(({ id }) => id),
          ),
          submissions =>
            assignments.map(assignment => ({
              ...assignment,
              submission: submissions.get(assignment.id) ?? null,
            })),
        ),
      ),

    subscribeToSubmission: submissionId =>
      subscribeToDocument(doc(firestore, 'submissions', submissionId)),

    submitPages(submission) {
      const submissionId = getSubmissionId(submission.assignmentId, submission.studentId);
      return setDocumentOnce<Submission>(
        doc(firestore, 'submissions', submissionId),
        { ...submission, status: 'submitted', submittedAt: serverTimestamp() },
        ({ revisionId, status }) => {
          if (revisionId !== submission.revisionId && status === 'graded') {
            throw new AppError('submission_graded', `submission ${submissionId} is graded`);
          }
          return revisionId === submission.revisionId;
        },
      ).catch(error => rejectSubmission(error, submission.assignmentId));
    },

    subscribeToSubmissions: (assignment, status, maxCount) =>
      subscribeToQuery(query(queryByStatus(assignment, status), limit(maxCount))),

    subscribeToUngradedSubmissions: (batchIds, maxCount) =>
      subscribeInBatches(
        querySubmissions(
          where('status', '==', 'submitted'),
          orderBy('submittedAt'),
          limit(maxCount),
        ),
        batchIds,
      ),

    subscribeToRoster: (assignment, maxCount) =>
      switchSubscription(subscribeToEnrolments(assignment.batchId, maxCount), enrolments =>
        mapSubscription(
          subscribeToMatches(
            queryByAssignment(assignment),
            'studentId',
            enrolments.map(({ studentId }) => studentId),
          ),
          submissions =>
            enrolments.map(enrolment => ({
              ...enrolment,
              hasSubmitted: submissions.has(enrolment.studentId),
            })),
        ),
      ),

    async fetchNextUngradedSubmission(assignment) {
      const [submission = null] = await fetchDocuments<Submission>(
        query(queryByStatus(assignment, 'submitted'), limit(1)),
      );
      return submission;
    },

    async countSubmissions(assignment, status) {
      const snapshot = await mapErrors(getCountFromServer(queryByStatus(assignment, status)));
      return snapshot.data().count;
    },
  };
}
