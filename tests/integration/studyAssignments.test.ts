import { DAY_MS, getSubmissionId, type Assignment } from '@lamplight/domain';
import { updateLateFlag } from '../../functions/src/study/submissions';
import type { Classroom } from '../support/factories';
import { getFirstResult } from '../support/getFirstResult';
import { expectErrorCode, setUpBackend } from '../support/integration';
import { deliverPendingEvents, listFeed } from '../support/messaging';
import { storeAssignment, storeSubmission } from '../support/study';

const backend = setUpBackend();
let classroom: Classroom;
let assignment: Assignment;
let submissionId: string;

function saveAssignment(fields = {}, teacher = classroom.teacher) {
  const { id: assignmentId, batchId, title, instructions, dueAt, maxMarks } = assignment;
  const request = { assignmentId, batchId, title, instructions, dueAt, maxMarks, ...fields };
  return backend.invokeAs(teacher, 'saveAssignment', request);
}

function gradeSubmission(fields = {}, teacher = classroom.teacher) {
  const request = { submissionId, revisionId: 'r1', marks: 15, feedback: 'Good', ...fields };
  return backend.invokeAs(teacher, 'gradeSubmission', request);
}

async function signInSubmitter() {
  const { student, batch } = classroom;
  const { assignments } = await backend.signIn(student);
  return (revisionId: string) =>
    assignments.submitPages({
      assignmentId: assignment.id,
      batchId: batch.id,
      studentId: student.id,
      studentName: student.name,
      pageUrls: [`memory://${revisionId}`],
      revisionId,
    });
}

const addSubmission = (fields = {}) =>
  storeSubmission(backend, assignment, classroom.student, fields);
const getSubmission = async () =>
  (await backend.firestore.doc(`submissions/${submissionId}`).get()).data()!;
const deleteAssignment = (teacher = classroom.teacher) =>
  backend.invokeAs(teacher, 'deleteAssignment', { assignmentId: assignment.id });
const createColleague = () => backend.createUser('teacher', { batchIds: [classroom.batch.id] });

beforeEach(async () => {
  classroom = await backend.createClassroom();
  assignment = await storeAssignment(backend, classroom);
  submissionId = getSubmissionId(assignment.id, classroom.student.id);
});

describe('saveAssignment', () => {
  it('notifies the batch once, also when the request is replayed', async () => {
    await saveAssignment({ assignmentId: 'new' });
    await saveAssignment({ assignmentId: 'new' });
    await deliverPendingEvents(backend);

    expect(await listFeed(backend, classroom.student)).toMatchObject([
      { kind: 'assignment_created', refId: 'new', eventAt: assignment.dueAt },
    ]);
  });

  it('notifies the batch of a changed dueAt once, also when the request is replayed', async () => {
    const dueAt = assignment.dueAt + DAY_MS;
    await saveAssignment({ dueAt });
    backend.clock.advance(1);
    await saveAssignment({ dueAt });
    await deliverPendingEvents(backend);

    expect(await listFeed(backend, classroom.student)).toMatchObject([
      { kind: 'assignment_rescheduled', refId: assignment.id, eventAt: dueAt },
    ]);
  });

  it('corrects the title and dueAt of the first notification', async () => {
    const dueAt = assignment.dueAt + DAY_MS;
    await saveAssignment({ assignmentId: 'new' });
    await deliverPendingEvents(backend);
    await saveAssignment({ assignmentId: 'new', title: 'Corrected', dueAt });

    expect(await listFeed(backend, classroom.student, 'assignment_created')).toMatchObject([
      { title: 'Corrected', eventAt: dueAt },
    ]);
  });

  it('refuses a batch that the teacher does not teach', async () => {
    await expectErrorCode(saveAssignment({ batchId: 'other' }), 'permission_denied');
  });

  it("refuses a change to a colleague's assignment", async () => {
    await expectErrorCode(saveAssignment({}, await createColleague()), 'permission_denied');
  });

  it("lets a colleague edit a deleted teacher's assignment", async () => {
    const reference = backend.firestore.doc(`assignments/${assignment.id}`);
    await reference.update({ authorId: '' });
    await saveAssignment({ title: 'Corrected' }, await createColleague());
    expect((await reference.get()).get('title')).toBe('Corrected');
  });

  it('refuses a new dueAt in the past', async () => {
    await expectErrorCode(saveAssignment({ dueAt: Date.now() - DAY_MS }), 'due_date_past');
  });

  it('accepts an edit after the unchanged dueAt', async () => {
    backend.clock.advance(2 * DAY_MS);
    await saveAssignment({ title: 'Corrected' });
    const snapshot = await backend.firestore.doc(`assignments/${assignment.id}`).get();
    expect(snapshot.get('title')).toBe('Corrected');
  });

  it('refuses a change of maxMarks after a grade', async () => {
    await addSubmission();
    await gradeSubmission();
    await expectErrorCode(saveAssignment({ maxMarks: 10 }), 'max_marks_locked');
  });

  it('clears late when dueAt is extended past the submission', async () => {
    await addSubmission({ submittedAt: assignment.dueAt + 1, late: true });
    await saveAssignment({ dueAt: assignment.dueAt + DAY_MS });
    expect(await getSubmission()).toMatchObject({ late: false });
  });
});

describe('deleteAssignment', () => {
  it('deletes an assignment without submissions', async () => {
    await deleteAssignment();
    expect((await backend.firestore.doc(`assignments/${assignment.id}`).get()).exists).toBe(false);
  });

  it('refuses an assignment with a submission', async () => {
    await addSubmission();
    await expectErrorCode(deleteAssignment(), 'assignment_has_submissions');
  });

  it("refuses a colleague's assignment", async () => {
    await expectErrorCode(deleteAssignment(await createColleague()), 'permission_denied');
  });
});

describe('submitting', () => {
  it.each([
    [0, false],
    [1, true],
  ])('sets late for a submission %d ms after dueAt to %s', async (delayMs, late) => {
    await addSubmission({ submittedAt: assignment.dueAt + delayMs });
    await updateLateFlag(backend, submissionId);
    expect(await getSubmission()).toMatchObject({ late });
  });

  it('keeps submittedAt when a revision is replayed', async () => {
    const submitRevision = await signInSubmitter();
    await submitRevision('r1');
    const original = await getSubmission();
    await submitRevision('r1');
    expect(await getSubmission()).toEqual(original);
  });

  it('rejects pages for a deleted assignment with not_found', async () => {
    await deleteAssignment();
    await expectErrorCode((await signInSubmitter())('r1'), 'not_found');
  });

  it('rejects a new revision after grading with submission_graded', async () => {
    await addSubmission();
    await gradeSubmission();
    await expectErrorCode((await signInSubmitter())('r2'), 'submission_graded');
  });
});

describe('gradeSubmission', () => {
  beforeEach(() => addSubmission());

  it.each([0, 12.5, 20])('accepts %d of 20 marks', async marks => {
    await gradeSubmission({ marks });
    expect(await getSubmission()).toMatchObject({ status: 'graded', marks, feedback: 'Good' });
  });

  it.each([-1, 20.5])('refuses %d of 20 marks', async marks => {
    await expectErrorCode(gradeSubmission({ marks }), 'marks_out_of_range');
  });

  it('notifies the student once, also when the request is replayed', async () => {
    await gradeSubmission();
    backend.clock.advance(1);
    await gradeSubmission();
    await deliverPendingEvents(backend);
    expect(await listFeed(backend, classroom.student, 'assignment_graded')).toHaveLength(1);
  });

  it("refuses another batch's teacher", async () => {
    const outsider = await backend.createUser('teacher');
    await expectErrorCode(gradeSubmission({}, outsider), 'permission_denied');
  });

  it('refuses a revision that the student has replaced', async () => {
    await addSubmission({ revisionId: 'r2' });
    await expectErrorCode(gradeSubmission(), 'submission_changed');
  });

  it('lets exactly one of a concurrent grade and resubmission succeed', async () => {
    const submitRevision = await signInSubmitter();
    const outcomes = await Promise.allSettled([gradeSubmission(), submitRevision('r2')]);
    const { status, revisionId } = await getSubmission();

    expect([
      ['fulfilled', 'rejected', 'graded', 'r1'],
      ['rejected', 'fulfilled', 'submitted', 'r2'],
    ]).toContainEqual([...outcomes.map(outcome => outcome.status), status, revisionId]);
  });
});

describe('queries', () => {
  it("joins a student's assignments with their own submissions", async () => {
    await addSubmission();
    const later = await storeAssignment(backend, classroom, { dueAt: assignment.dueAt + 1 });
    await storeSubmission(backend, later, await backend.createStudent(classroom.batch));
    const { student, batch } = classroom;
    const { assignments } = await backend.signIn(student);

    expect(
      await getFirstResult(
        assignments.subscribeToStudentAssignments(student.id, { batchIds: [batch.id] }, 10),
      ),
    ).toMatchObject([
      { id: later.id, submission: null },
      { id: assignment.id, submission: { id: submissionId } },
    ]);
  });

  it('tells who has submitted in a roster larger than one in filter', async () => {
    await backend.createStudents(classroom.batch, 40);
    await addSubmission();
    const { assignments } = await backend.signIn(classroom.teacher);
    const roster = await getFirstResult(assignments.subscribeToRoster(assignment, 50));

    expect(roster.filter(entry => entry.hasSubmitted)).toMatchObject([
      { studentId: classroom.student.id },
    ]);
  });
});
