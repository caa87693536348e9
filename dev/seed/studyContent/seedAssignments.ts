import {
  DAY_MS,
  getIndiaDayStart,
  getSubmissionId,
  HOUR_MS,
  MINUTE_MS,
  type Enrolment,
} from '@lamplight/domain';
import { Timestamp } from 'firebase-admin/firestore';
import { listDocuments } from '../../../functions/src/common/documents';
import { TEST_LOGINS } from '../../testLogins';
import { EVENING_BATCH_ID, MORNING_BATCH_ID } from '../constants';
import type { SeedContext } from '../types';
import samples from './assignments.json';
import { getTeacher } from './authors';
import { drawNotebookPage } from './drawing';
import { storeFile } from './storeFile';

type Sample = (typeof samples)[number];

const DUE_TIME_OF_DAY_MS = 21 * HOUR_MS;
const WORKING_PERIOD_MS = 6 * DAY_MS;
const SUBMISSION_INTERVAL_MS = 50 * MINUTE_MS;
const LATE_SUBMISSION_COUNT = 3;
const TEST_LOGIN_IDS: string[] = Object.values(TEST_LOGINS).map(({ id }) => id);

/** In order of submission. The test logins are the last to submit on time. */
async function pickSubmitters(
  { firestore, random }: SeedContext,
  sample: Sample,
  batchId: string,
): Promise<Enrolment[]> {
  const roster = await listDocuments<Enrolment>(
    firestore.collection('enrolments').where('batchId', '==', batchId),
  );
  const testLogins = roster.filter(({ studentId }) => TEST_LOGIN_IDS.includes(studentId));
  const classmates = random.shuffleItems(roster.filter(entry => !testLogins.includes(entry)));
  const submitters = classmates.slice(0, Math.round(classmates.length * sample.submittedFraction));
  if (sample.hasTestLoginSubmission) {
    submitters.splice(-LATE_SUBMISSION_COUNT, 0, ...testLogins);
  }
  return submitters;
}

async function seedAssignment(context: SeedContext, sample: Sample): Promise<void> {
  const { firestore, clock, now, random, invokeAs } = context;
  const { id: assignmentId, title, instructions, maxMarks } = sample;
  const teacher = getTeacher(sample.author);
  const batchId = sample.batch === 'morning' ? MORNING_BATCH_ID : EVENING_BATCH_ID;
  const dueAt = getIndiaDayStart(now) + sample.dueInDays * DAY_MS + DUE_TIME_OF_DAY_MS;

  clock.setTime(dueAt - WORKING_PERIOD_MS);
  const fields = { assignmentId, batchId, title, instructions, dueAt, maxMarks };
  await invokeAs(teacher, 'saveAssignment', fields);

  const pageImages = sample.pages.map(lines => drawNotebookPage(lines));
  const submitters = await pickSubmitters(context, sample, batchId);
  const lastSubmittedAt = Math.min(
    now - HOUR_MS,
    dueAt + LATE_SUBMISSION_COUNT * SUBMISSION_INTERVAL_MS,
  );
  clock.setTime(Math.min(now - 30 * MINUTE_MS, dueAt + 2 * DAY_MS));

  await Promise.all(
    submitters.map(async ({ studentId, studentName }, index) => {
      const marks = random.getInteger(Math.ceil(maxMarks * 0.6), maxMarks - 1);
      const submissionId = getSubmissionId(assignmentId, studentId);
      const revisionId = `${assignmentId}-${index}`;
      const submittedAt =
        lastSubmittedAt - (submitters.length - 1 - index) * SUBMISSION_INTERVAL_MS;
      const pageUrls = await Promise.all(
        pageImages.map((image, pageIndex) =>
          storeFile(`users/${studentId}/submissions/${revisionId}/${pageIndex}.jpg`, image),
        ),
      );
      await firestore.doc(`submissions/${submissionId}`).set({
        assignmentId,
        batchId,
        studentId,
        studentName,
        pageUrls,
        revisionId,
        submittedAt: Timestamp.fromMillis(submittedAt),
        status: 'submitted',
        late: submittedAt > dueAt,
      });
      if (index < submitters.length * sample.gradedFraction) {
        const { feedback } = sample;
        await invokeAs(teacher, 'gradeSubmission', { submissionId, revisionId, marks, feedback });
      }
    }),
  );
}

export async function seedAssignments(context: SeedContext): Promise<void> {
  for (const sample of samples) {
    await seedAssignment(context, sample);
  }
}
