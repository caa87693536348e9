import { DAY_MS, HOUR_MS, MINUTE_MS } from '@lamplight/domain';
import { FieldValue } from 'firebase-admin/firestore';
import { buildDraft, buildDraftContent, buildDraftQuestion } from '../support/draftFactory';
import { expectErrorCode, setUpBackend } from '../support/integration';

const backend = setUpBackend();
const testId = 'mock';
let batch, teacher, student, content;

beforeEach(async () => {
  ({ batch, teacher, student } = await backend.createClassroom());
  content = buildDraftContent({ batchId: batch.id });
});

async function readDocument(path) {
  return (await backend.firestore.doc(path).get()).data();
}

async function listNotificationEvents() {
  return (await backend.firestore.collection('notificationEvents').get()).docs.map(event =>
    event.data(),
  );
}

function publish(fields = {}, caller = teacher) {
  return backend.invokeAs(caller, 'publishTest', {
    draftId: testId,
    content: { ...content, ...fields },
  });
}

function startAttempt() {
  return backend.invokeAs(student, 'startAttempt', { testId, deviceId: 'phone' });
}

async function createColleague() {
  const colleague = await backend.createUser('teacher');
  await backend.firestore
    .doc(`users/${colleague.id}`)
    .update({ batchIds: FieldValue.arrayUnion(batch.id) });
  return colleague;
}

describe('publishTest', () => {
  it('writes an open test with its totals', async () => {
    await publish({
      questions: [buildDraftQuestion(0, { marks: 4 }), buildDraftQuestion(1, { marks: 0.5 })],
    });
    expect(await readDocument(`tests/${testId}`)).toMatchObject({
      batchName: batch.name,
      authorId: teacher.id,
      status: 'published',
      opensAt: backend.getCurrentTime(),
      questionCount: 2,
      totalMarks: 4.5,
    });
  });

  it('takes the duration from the sections', async () => {
    await publish({
      sections: [1, 2].map(questionCount => ({ title: '', questionCount, durationMin: 18 })),
    });
    expect((await readDocument(`tests/${testId}`)).durationMin).toBe(36);
  });

  it('gives a student the questions without their keys', async () => {
    await publish({
      questions: [buildDraftQuestion(0, { options: ['x', 'y'], explanation: 'Why' })],
    });
    expect((await startAttempt()).questions).toEqual([
      {
        id: 'q1',
        text: 'Question text 1',
        imageUrl: null,
        options: ['x', 'y'],
        marks: 1,
        subject: null,
      },
    ]);
  });

  it('deletes the draft', async () => {
    await backend.firestore.doc(`testDrafts/${testId}`).set(buildDraft(teacher.id));
    await publish();
    expect(await readDocument(`testDrafts/${testId}`)).toBeUndefined();
  });

  it('notifies the batch once for simultaneous requests', async () => {
    await Promise.all([publish(), publish()]);
    expect(await listNotificationEvents()).toMatchObject([
      { audience: { batchIds: [batch.id] }, content: { kind: 'test_published', refId: testId } },
    ]);
  });

  it('succeeds when it is repeated after an attempt has started', async () => {
    await publish();
    await startAttempt();
    backend.clock.advance(MINUTE_MS);
    await expect(publish()).resolves.toEqual({ testId });
  });

  it('refuses other content for a published test', async () => {
    await publish();
    await expectErrorCode(
      publish({ questions: [...content.questions].reverse() }),
      'test_already_published',
    );
  });

  it('names every problem of an incomplete draft', async () => {
    await expect(
      publish({ title: '', questions: [buildDraftQuestion(0, { correctIndex: null })] }),
    ).rejects.toMatchObject({
      code: 'draft_incomplete',
      message: 'content has problems: title_missing; questions[0]: key_missing',
    });
  });

  it("compares the closing time with the server's clock", async () => {
    backend.clock.setTime(content.closesAt);
    await expectErrorCode(publish(), 'draft_incomplete');
  });

  it('refuses a batch that the caller does not teach', async () => {
    await expectErrorCode(publish({}, await backend.createUser('teacher')), 'permission_denied');
  });

  it("refuses the ID of a colleague's draft", async () => {
    await backend.firestore.doc(`testDrafts/${testId}`).set(buildDraft(teacher.id));
    await expectErrorCode(publish({}, await createColleague()), 'permission_denied');
  });

  it("refuses the ID of a colleague's test", async () => {
    await publish();
    await expectErrorCode(publish({}, await createColleague()), 'permission_denied');
  });
});

describe('publishTest with otherBatchIds', () => {
  const publishTo = otherBatchIds =>
    backend.invokeAs(teacher, 'publishTest', { draftId: testId, content, otherBatchIds });
  const listTests = async () => (await backend.firestore.collection('tests').get()).docs;
  let otherBatch;

  beforeEach(async () => {
    otherBatch = await backend.createBatch({ name: 'Evening', teachers: [teacher] });
  });

  it('gives the other batch a test that its students can start', async () => {
    const otherStudent = await backend.createStudent(otherBatch);
    await publishTo([otherBatch.id]);
    const copy = (await listTests()).find(test => test.get('batchName') === 'Evening');

    const { attempt } = await backend.invokeAs(otherStudent, 'startAttempt', {
      testId: copy.id,
      deviceId: 'phone',
    });

    expect(attempt).toMatchObject({ batchId: otherBatch.id, questionCount: 3 });
  });

  it('notifies each batch', async () => {
    await publishTo([otherBatch.id]);
    const events = await listNotificationEvents();
    expect(events.flatMap(event => event.audience.batchIds).sort()).toEqual(
      [batch.id, otherBatch.id].sort(),
    );
  });

  it('creates one test for each batch when the request is repeated', async () => {
    await publishTo([otherBatch.id]);
    await publishTo([otherBatch.id]);
    expect(await listTests()).toHaveLength(2);
  });

  it('publishes nothing when the caller does not teach one of the batches', async () => {
    await expectErrorCode(publishTo([(await backend.createBatch()).id]), 'permission_denied');
    expect(await listTests()).toEqual([]);
  });
});

describe('withdrawTest', () => {
  const withdraw = (caller = teacher) => backend.invokeAs(caller, 'withdrawTest', { testId });
  beforeEach(() => publish());

  it('restores the draft as it was published', async () => {
    await withdraw();
    const questions = content.questions.map((question, index) => ({
      ...question,
      id: `q${index + 1}`,
    }));
    expect((await readDocument(`testDrafts/${testId}`)).content).toEqual({ ...content, questions });
  });

  it.each(['tests', 'testQuestions', 'answerKeys'])(
    'deletes the document in %s',
    async collectionName => {
      await withdraw();
      expect(await readDocument(`${collectionName}/${testId}`)).toBeUndefined();
    },
  );

  it('returns the same draft when it is repeated', async () => {
    expect(await withdraw()).toEqual(await withdraw());
  });

  it('refuses a test that has an attempt', async () => {
    await startAttempt();
    await expectErrorCode(withdraw(), 'test_has_attempts');
  });

  it('lets exactly one of itself and a simultaneous start succeed', async () => {
    const outcomes = await Promise.allSettled([withdraw(), startAttempt()]);
    expect(outcomes.map(outcome => outcome.status).sort()).toEqual(['fulfilled', 'rejected']);
  });

  it('refuses a closed test', async () => {
    backend.clock.setTime(content.closesAt);
    await expectErrorCode(withdraw(), 'test_already_closed');
  });

  it('refuses a colleague of the author', async () => {
    await expectErrorCode(withdraw(await createColleague()), 'permission_denied');
  });

  it('does not return the withdrawn draft to a colleague', async () => {
    await withdraw();
    await expectErrorCode(withdraw(await createColleague()), 'permission_denied');
  });
});

describe('copyTest', () => {
  const copy = (batchId = batch.id, caller = teacher) =>
    backend.invokeAs(caller, 'copyTest', { testId, batchId });
  const regrade = fields =>
    backend.invokeAs(teacher, 'regradeQuestion', {
      testId,
      questionId: 'q1',
      isBonus: false,
      explanation: '',
      ...fields,
    });
  beforeEach(() => publish());

  it('stores a draft for the other batch', async () => {
    const otherBatch = await backend.createBatch({ teachers: [teacher] });
    const { draft } = await copy(otherBatch.id);
    expect(await readDocument(`testDrafts/${draft.id}`)).toMatchObject({
      authorId: teacher.id,
      content: {
        batchId: otherBatch.id,
        title: content.title,
        questions: [{ correctIndex: 0 }, { correctIndex: 1 }, { correctIndex: 2 }],
      },
    });
  });

  it('takes a corrected key', async () => {
    await regrade({ correctIndexes: [3] });
    expect((await copy()).draft.content.questions[0].correctIndex).toBe(3);
  });

  it('leaves a bonus question without a key', async () => {
    await regrade({ correctIndexes: [0], isBonus: true });
    expect((await copy()).draft.content.questions[0].correctIndex).toBeNull();
  });

  it('replaces a closing time that has passed', async () => {
    backend.clock.advance(7 * DAY_MS);
    expect((await copy()).draft.content.closesAt).toBeGreaterThan(backend.getCurrentTime());
  });

  it('refuses a target batch that the caller does not teach', async () => {
    await expectErrorCode(copy((await backend.createBatch()).id), 'permission_denied');
  });

  it('refuses a test of a batch that the caller does not teach', async () => {
    const other = await backend.createClassroom();
    await expectErrorCode(copy(other.batch.id, other.teacher), 'permission_denied');
  });
});

describe('extendTest', () => {
  const extend = (closesAt, caller = teacher) =>
    backend.invokeAs(caller, 'extendTest', { testId, closesAt });
  beforeEach(() => publish());

  it('admits a student after the original closing time', async () => {
    await extend(content.closesAt + HOUR_MS);
    backend.clock.setTime(content.closesAt + MINUTE_MS);
    expect((await startAttempt()).attempt.status).toBe('in_progress');
  });

  it("updates an attempt's closing time and keeps its deadline", async () => {
    backend.clock.setTime(content.closesAt - MINUTE_MS);
    const { attempt } = await startAttempt();
    await extend(content.closesAt + HOUR_MS);
    expect(await readDocument(`attempts/${attempt.id}`)).toMatchObject({
      closesAt: content.closesAt + HOUR_MS,
      deadline: content.closesAt,
    });
  });

  it('refuses an earlier time', async () => {
    await expectErrorCode(extend(content.closesAt - 1), 'closing_time_not_later');
  });

  it('refuses a test whose closing time has passed', async () => {
    backend.clock.setTime(content.closesAt);
    await expectErrorCode(extend(content.closesAt + HOUR_MS), 'test_already_closed');
  });

  it('refuses a teacher of another batch', async () => {
    await expectErrorCode(
      extend(content.closesAt + HOUR_MS, await backend.createUser('teacher')),
      'permission_denied',
    );
  });
});
