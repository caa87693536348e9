import { AppError } from '@lamplight/domain';
import { buildDraft } from '../../../tests/support/draftFactory';
import { createMemoryStorage, createTestServices } from '../../../tests/support/testServices';
import { createAppScope } from '../appScope';
import { createUserScope } from '../userScope';
import { createDraftStore } from './draftStore';
import { createDraftSync, SAVE_DELAY_MS } from './draftSync';

const SERVER_DRAFT = { ...buildDraft('meera'), id: 'draft' };
const QUESTION_ID = SERVER_DRAFT.content.questions[0].id;
const FILE = {
  path: 'users/meera/questions/ecg.jpg',
  name: 'ecg.jpg',
  mimeType: 'image/jpeg',
  sizeBytes: 1,
};

async function startApp({ storage = createMemoryStorage(), isOnline = true } = {}) {
  const saveDraft = jest.fn(async () => undefined);
  const upload = jest.fn(async (_file, path) => `memory://${path}`);
  const services = createTestServices({
    storage,
    testDrafts: { saveDraft },
    mediaStore: { upload },
    fileStore: { remove: async () => undefined },
  });
  const scope = await createUserScope(await createAppScope(services), 'meera');
  scope.connectionStore.setState({ isOnline });
  const drafts = scope.getInstance(createDraftStore);
  const stop = scope.getInstance(createDraftSync).start();
  drafts.receiveDraft('draft', SERVER_DRAFT);
  return {
    ...drafts,
    scope,
    storage,
    saveDraft,
    upload,
    stop,
    setTitle: title => drafts.editDraft('draft', content => ({ ...content, title })),
    attachImage: () =>
      drafts.setPendingImage('draft', QUESTION_ID, { file: FILE, errorCode: null }),
    getDraft: () => drafts.store.getState().draft,
  };
}

function waitForSave() {
  return jest.advanceTimersByTimeAsync(SAVE_DELAY_MS);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('saving', () => {
  it('sends a burst of edits as one revision', async () => {
    const app = await startApp();
    ['M', 'Mo', 'Mock'].forEach(app.setTitle);
    await waitForSave();
    expect(app.saveDraft.mock.calls).toMatchObject([[{ revision: 2, content: { title: 'Mock' } }]]);
  });

  it('sends an edit that was made during a save', async () => {
    const app = await startApp();
    app.saveDraft.mockImplementationOnce(async () => void app.setTitle('Second'));
    app.setTitle('First');
    await waitForSave();
    await waitForSave();
    expect(app.saveDraft.mock.lastCall).toMatchObject([
      { revision: 3, content: { title: 'Second' } },
    ]);
  });

  it('does not save a new draft that has no edit', async () => {
    const app = await startApp();
    app.createDraft(SERVER_DRAFT.content);
    await waitForSave();
    expect(app.saveDraft).not.toHaveBeenCalled();
  });

  it('saves at once when the app enters the background', async () => {
    const app = await startApp();
    app.setTitle('Mock');
    app.scope.connectionStore.setState({ isForeground: false });
    expect(app.saveDraft).toHaveBeenCalledTimes(1);
  });

  it('sends offline edits after a restart', async () => {
    const killedApp = await startApp({ isOnline: false });
    killedApp.setTitle('Offline');
    await waitForSave();
    killedApp.stop();
    const app = await startApp({ storage: killedApp.storage });
    expect(app.saveDraft.mock.calls).toMatchObject([[{ content: { title: 'Offline' } }]]);
  });

  it('counts an unsaved draft for the sign-out warning', async () => {
    const app = await startApp({ isOnline: false });
    app.setTitle('Offline');
    expect(app.scope.unsentCountStore.getState()).toEqual({ testDrafts: 1 });
  });

  it('keeps an unsaved draft when another draft is opened', async () => {
    const app = await startApp({ isOnline: false });
    app.setTitle('Offline');
    app.receiveDraft('other', { ...SERVER_DRAFT, id: 'other' });
    expect(app.getDraft().content.title).toBe('Offline');
  });

  it.each([
    ['conflict', 'permission_denied'],
    ['failed', 'unknown'],
  ])('keeps the edit with the status %s after %s', async (saveStatus, errorCode) => {
    const app = await startApp();
    app.saveDraft.mockRejectedValue(new AppError(errorCode, 'refused'));
    app.setTitle('Mine');
    await waitForSave();
    expect(app.getDraft()).toMatchObject({ saveStatus, content: { title: 'Mine' } });
  });
});

describe("another device's save", () => {
  const otherDraft = { ...buildDraft('meera', { title: 'Theirs' }), id: 'draft', revision: 2 };

  it('replaces a saved draft', async () => {
    const app = await startApp();
    app.receiveDraft('draft', otherDraft);
    expect(app.getDraft().content.title).toBe('Theirs');
  });

  it('does not replace unsaved edits', async () => {
    const app = await startApp();
    app.setTitle('Mine');
    app.receiveDraft('draft', otherDraft);
    expect(app.getDraft().content.title).toBe('Mine');
  });
});

describe('an image', () => {
  it('is set on its question after the upload', async () => {
    const app = await startApp();
    app.attachImage();
    await waitForSave();
    expect(app.getDraft().content.questions[0].imageUrl).toBe(
      'memory://users/meera/questions/ecg.jpg',
    );
  });

  it('reaches a draft that was forked during the upload', async () => {
    const app = await startApp();
    let forkId;
    app.upload.mockImplementationOnce(async () => {
      forkId = app.forkDraft(app.getDraft());
      return 'memory://ecg';
    });
    app.attachImage();
    await waitForSave();
    expect(app.store.getState()[forkId].content.questions[0].imageUrl).toBe('memory://ecg');
  });

  it('stays queued when the upload fails', async () => {
    const app = await startApp();
    app.upload.mockRejectedValue(new AppError('upload_failed', 'refused'));
    app.attachImage();
    await waitForSave();
    expect(app.getDraft().pendingImages).toEqual({
      [QUESTION_ID]: { file: FILE, errorCode: 'upload_failed' },
    });
  });

  it('is not set when it was removed during the upload', async () => {
    const app = await startApp();
    app.upload.mockImplementation(async () => {
      app.setPendingImage('draft', QUESTION_ID, null);
      return 'memory://late';
    });
    app.attachImage();
    await waitForSave();
    expect(app.getDraft().content.questions[0].imageUrl).toBeNull();
  });
});
