import type { UserProfile } from '@lamplight/domain';
import { handleNewMessage } from '../../functions/src/chat/handleNewMessage';
import { eraseMessagingData } from '../../functions/src/notifications/eraseMessagingData';
import { setUpBackend } from '../support/integration';
import {
  createChatScenario,
  deliverPendingEvents,
  enqueueEvent,
  listFeed,
  storeMessage,
} from '../support/messaging';

const backend = setUpBackend();

const COLLECTIONS = [
  'announcements',
  'chatThreads',
  'messages',
  'notificationEvents',
  'notifications',
  'pushTokens',
];

/** Leaves delivered items and pending events of every sort that can refer to a user. */
async function createActivity() {
  const scenario = await createChatScenario(backend);
  const { batch, teacher, student, parent, participants } = scenario;

  for (const round of ['delivered', 'pending']) {
    await deliverPendingEvents(backend);
    for (const sender of [parent, teacher]) {
      const message = { senderId: sender.id, text: 'Namaste' };
      await handleNewMessage(backend, await storeMessage(backend, participants, message));
    }
    await enqueueEvent(backend, {
      id: `ranks-${round}`,
      audience: { type: 'students_and_parents', studentIds: [student.id] },
      content: { kind: 'ranks_published', refId: 'mock-8', title: 'Mock 8' },
    });
    await backend.invokeAs(teacher, 'saveAnnouncement', {
      announcementId: round,
      batchIds: [batch.id],
      category: 'general',
      title: 'Holiday',
      body: 'No class on Monday.',
    });
  }
  return scenario;
}

async function erase(user: UserProfile) {
  await backend.firestore.doc(`users/${user.id}`).update({ isBlocked: true });
  await eraseMessagingData(backend, user.id);
}

async function listReferringPaths({ id, name }: UserProfile) {
  const snapshots = await Promise.all(
    COLLECTIONS.map(collection => backend.firestore.collection(collection).get()),
  );
  return snapshots
    .flatMap(snapshot => snapshot.docs)
    .filter(snapshot => {
      const text = snapshot.id + JSON.stringify(snapshot.data());
      return text.includes(id) || text.includes(name);
    })
    .map(snapshot => snapshot.ref.path);
}

it.each(['student', 'parent', 'teacher'] as const)(
  "leaves no document with a %s's ID or name",
  async role => {
    const user = (await createActivity())[role];
    await backend.invokeAs(user, 'registerPushToken', { token: 'phone' });
    expect(await listReferringPaths(user)).not.toEqual([]);

    await erase(user);

    expect(await listReferringPaths(user)).toEqual([]);
  },
);

it("still delivers a deleted teacher's pending announcement", async () => {
  const { teacher, student } = await createActivity();

  await erase(teacher);

  expect(await listFeed(backend, student, 'announcement_posted')).toHaveLength(2);
});

it("creates no thread for a message whose sender's deletion has started", async () => {
  const { participants, parent } = await createChatScenario(backend);
  const messageId = await storeMessage(backend, participants, { senderId: parent.id, text: 'Hi' });
  await backend.firestore.doc(`users/${parent.id}`).update({ isBlocked: true });

  await handleNewMessage(backend, messageId);

  expect((await backend.firestore.collection('chatThreads').get()).size).toBe(0);
});
