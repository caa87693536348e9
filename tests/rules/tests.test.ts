import { updateDoc } from 'firebase/firestore';
import { expectAllowed, expectDenied, setUpRules } from '../support/rules';
import { createTestRulesFixture } from '../support/testRules';

const { seedTest, seedAttempt, readAs, listAs, getReference } =
  createTestRulesFixture(setUpRules());

describe('tests', () => {
  beforeEach(() => seedTest());

  it.each(['the student', 'the linked parent', 'the teacher'])(
    "lets %s list the batch's tests",
    user => expectAllowed(listAs(user, 'tests', { batchId: 'morning' })),
  );

  it.each(['a student of another batch', 'a teacher of another batch', 'a signed-out client'])(
    'denies a read by %s',
    user => expectDenied(readAs(user, 'tests/mock')),
  );

  it('lets a former member with an attempt read the test', async () => {
    await seedAttempt();
    await expectAllowed(readAs('the student after leaving the batch', 'tests/mock'));
  });

  it('lets a user see that a test does not exist', () =>
    expectAllowed(readAs('the student', 'tests/removed')));

  it.each(['tests', 'testQuestions', 'answerKeys', 'testReports'])(
    "denies the teacher's write to %s",
    async collectionName => {
      const reference = await getReference('the teacher', `${collectionName}/mock`);
      await expectDenied(updateDoc(reference, { keyVersion: 2 }));
    },
  );
});

describe('testQuestions before ranking', () => {
  beforeEach(async () => {
    await seedTest();
    await seedAttempt();
  });

  it.each(['the student', 'the teacher'])('lets %s read', user =>
    expectAllowed(readAs(user, 'testQuestions/mock')),
  );

  it.each(['a classmate', 'the linked parent', 'a teacher of another batch', 'an admin'])(
    'denies %s',
    user => expectDenied(readAs(user, 'testQuestions/mock')),
  );
});

describe('answerKeys before ranking', () => {
  it('lets the teacher read', async () => {
    await seedTest();
    await expectAllowed(readAs('the teacher', 'answerKeys/mock'));
  });

  it.each([
    ['after_close', 'in_progress'],
    ['after_close', 'submitted'],
    ['after_submit', 'in_progress'],
  ])('denies the student under %s with an attempt that is %s', async (reviewPolicy, status) => {
    await seedTest({ reviewPolicy });
    await seedAttempt({ status });
    await expectDenied(readAs('the student', 'answerKeys/mock'));
  });

  it.each(['submitted', 'auto_submitted'])(
    'lets the student read under after_submit with an attempt that is %s',
    async status => {
      await seedTest({ reviewPolicy: 'after_submit' });
      await seedAttempt({ status });
      await expectAllowed(readAs('the student', 'answerKeys/mock'));
    },
  );

  it('denies a student without an attempt under after_submit', async () => {
    await seedTest({ reviewPolicy: 'after_submit' });
    await expectDenied(readAs('a classmate', 'answerKeys/mock'));
  });

  it('denies the student while the first ranking runs', async () => {
    await seedTest({ status: 'closed' });
    await seedAttempt({ status: 'submitted' });
    await expectDenied(readAs('the student', 'answerKeys/mock'));
  });

  it("denies a student's query of the batch's keys", async () => {
    await seedTest();
    await expectDenied(listAs('the student', 'answerKeys', { batchId: 'morning' }));
  });
});

describe.each(['testQuestions/mock', 'answerKeys/mock'])('%s after ranking', path => {
  beforeEach(async () => {
    await seedTest({ status: 'ranked', rankedAt: Date.now() });
    await seedAttempt({ status: 'submitted' });
  });

  it.each(['the student', 'a classmate', 'the student after leaving the batch'])(
    'lets %s read',
    user => expectAllowed(readAs(user, path)),
  );

  it.each(['a student of another batch', 'a teacher of another batch', 'the student once blocked'])(
    'denies %s',
    user => expectDenied(readAs(user, path)),
  );
});

describe('testReports', () => {
  beforeEach(() => seedTest({ status: 'ranked', rankedAt: Date.now() }));

  it('lets the teacher read', () => expectAllowed(readAs('the teacher', 'testReports/mock')));

  it.each(['the student', 'the linked parent', 'a teacher of another batch'])('denies %s', user =>
    expectDenied(readAs(user, 'testReports/mock')),
  );
});
