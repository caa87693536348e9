import type { NotificationEvent, UserProfile } from '@lamplight/domain';
import { deliverEvent } from '../../functions/src/notifications/deliverEvent';
import { unconfiguredPushSender } from '../../functions/src/notifications/pushSender';
import { getPushTokens, MAX_USER_TOKEN_COUNT } from '../../functions/src/notifications/pushTokens';
import { setUpBackend } from '../support/integration';
import { enqueueEvent, listFeed } from '../support/messaging';

const backend = setUpBackend();
const sendMessages = jest.mocked(backend.pushSender.sendMessages);

const EVENT: NotificationEvent = {
  id: 'event',
  audience: { type: 'all_students' },
  content: { kind: 'test_published', refId: 'mock-9', title: 'Mock 9' },
};

beforeEach(() => {
  sendMessages.mockResolvedValue({ invalidTokens: [] });
});

async function createStudentWithToken(token: string, fields?: Partial<UserProfile>) {
  const student = await backend.createUser('student', fields);
  await backend.invokeAs(student, 'registerPushToken', { token });
  return student;
}

async function notify() {
  await enqueueEvent(backend, EVENT);
  await deliverEvent(backend, EVENT.id);
}

function getSentTokens() {
  return sendMessages.mock.calls.flatMap(([messages]) => messages.map(({ token }) => token)).sort();
}

async function listTokens(user: UserProfile) {
  return (await getPushTokens(backend.firestore, [user.id])).get(user.id) ?? [];
}

describe('push messages', () => {
  it("sends the feed item with the reader's language", async () => {
    const student = await createStudentWithToken('phone', { language: 'hi' });

    await notify();

    expect(sendMessages).toHaveBeenCalledWith([
      {
        token: 'phone',
        language: 'hi',
        item: expect.objectContaining({ ...EVENT.content, userId: student.id }),
      },
    ]);
  });

  it("sends to each of a user's devices", async () => {
    const student = await createStudentWithToken('phone');
    await backend.invokeAs(student, 'registerPushToken', { token: 'tablet' });

    await notify();

    expect(getSentTokens()).toEqual(['phone', 'tablet']);
  });

  it('skips only the users who muted the category', async () => {
    await createStudentWithToken('muted-tests', { mutedCategories: ['tests'] });
    await createStudentWithToken('muted-fees', { mutedCategories: ['fees'] });

    await notify();

    expect(getSentTokens()).toEqual(['muted-fees']);
  });

  it('fills the feed but sends nothing when pushEnabled is false', async () => {
    const student = await createStudentWithToken('phone', { pushEnabled: false });

    await notify();

    expect(getSentTokens()).toEqual([]);
    expect(await listFeed(backend, student)).toHaveLength(1);
  });

  it('sends once when two runs of an event overlap', async () => {
    await createStudentWithToken('phone');
    await enqueueEvent(backend, EVENT);

    await Promise.all([deliverEvent(backend, EVENT.id), deliverEvent(backend, EVENT.id)]);

    expect(getSentTokens()).toEqual(['phone']);
  });

  it('fills the feed when no vendor is configured', async () => {
    const student = await createStudentWithToken('phone');
    sendMessages.mockImplementation(unconfiguredPushSender.sendMessages);

    await notify();

    expect(await listFeed(backend, student)).toHaveLength(1);
  });

  it('deletes a token that the vendor reports as invalid', async () => {
    const student = await createStudentWithToken('uninstalled');
    sendMessages.mockResolvedValue({ invalidTokens: ['uninstalled'] });

    await notify();

    expect(await listTokens(student)).toEqual([]);
  });
});

describe('push tokens', () => {
  it('moves a token to the last user who registered it', async () => {
    const previousUser = await createStudentWithToken('shared/phone');

    const currentUser = await createStudentWithToken('shared/phone');

    expect(await listTokens(previousUser)).toEqual([]);
    expect(await listTokens(currentUser)).toEqual(['shared/phone']);
  });

  it("unregisters the caller's token", async () => {
    const student = await createStudentWithToken('phone');

    await backend.invokeAs(student, 'unregisterPushToken', { token: 'phone' });

    expect(await listTokens(student)).toEqual([]);
  });

  it("does not unregister another user's token", async () => {
    const student = await createStudentWithToken('phone');
    const classmate = await backend.createUser('student');

    await backend.invokeAs(classmate, 'unregisterPushToken', { token: 'phone' });

    expect(await listTokens(student)).toEqual(['phone']);
  });

  it('deletes the oldest token beyond MAX_USER_TOKEN_COUNT', async () => {
    const student = await createStudentWithToken('oldest');

    for (let index = 0; index < MAX_USER_TOKEN_COUNT; index += 1) {
      await backend.invokeAs(student, 'registerPushToken', { token: `device-${index}` });
    }

    expect(await listTokens(student)).not.toContain('oldest');
    expect(await listTokens(student)).toHaveLength(MAX_USER_TOKEN_COUNT);
  });
});
