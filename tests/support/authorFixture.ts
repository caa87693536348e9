import { pressButton } from '../e2e/pages/common';
import { openDraft } from '../e2e/pages/authoring';
import { buildDraft } from './draftFactory';
import { test as baseTest } from './e2e';
import { createPublishedTest } from './testFactory';

/** A teacher of one batch, with the app open. */
export const test = baseTest.extend({
  author: async ({ backend, openDevice }, use) => {
    const { batch, teacher } = await backend.createClassroom();
    const device = await openDevice(teacher);
    const { firestore } = backend;
    const findOwnDocument = async collectionName =>
      (await firestore.collection(collectionName).where('authorId', '==', teacher.id).get())
        .docs[0];

    await use({
      batch,
      teacher,
      device,
      page: device.page,
      async openStoredDraft(fields = {}) {
        await firestore
          .collection('testDrafts')
          .add(buildDraft(teacher.id, { batchId: batch.id, ...fields }));
        await openDraft(device.page, 'Weekly test');
      },
      async openPublishedTest() {
        const publishedTest = await createPublishedTest(firestore, {
          batchId: batch.id,
          authorId: teacher.id,
        });
        await openDraft(device.page, publishedTest.title);
        await pressButton(device.page, 'More actions');
        return publishedTest;
      },
      getSavedContent: async () => (await findOwnDocument('testDrafts'))?.get('content'),
      getTest: async () => (await findOwnDocument('tests'))?.data(),
      async getPaper() {
        const { id } = await findOwnDocument('tests');
        const [paper, key] = await firestore.getAll(
          firestore.doc(`testQuestions/${id}`),
          firestore.doc(`answerKeys/${id}`),
        );
        return paper
          .get('questions')
          .map(question => ({ ...question, ...key.get('keys')[question.id] }));
      },
    });
  },
});
