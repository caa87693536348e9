import { AppError } from '@lamplight/domain';
import { createStore } from 'zustand/vanilla';
import type { UserScope } from '../userScope';
import { createOutbox } from './createOutbox';
import { UPLOAD_IDLE_TIMEOUT_MS, WRITE_TIMEOUT_MS } from './deliverItem';

const PAGES = [1, 2, 3].map(pageNumber => ({
  file: { path: `pages/${pageNumber}.jpg`, name: 'page.jpg', mimeType: 'image/jpeg', sizeBytes: 1 },
  url: null,
}));

/** An outbox whose storage is `storedValues`, so that a second one simulates a restart. */
function startOutbox({ isOnline = true, storedValues = new Map() } = {}) {
  const sender = { kind: 'note', send: jest.fn().mockResolvedValue(undefined) };
  const upload = jest.fn(async (_file, path, _onProgress) => `memory://${path}`);
  const removeFile = jest.fn().mockResolvedValue(undefined);
  const scope = {
    userId: 'asha',
    services: { mediaStore: { upload }, fileStore: { remove: removeFile } },
    storage: {
      getItem: (key: string) => storedValues.get(key) ?? null,
      setItem: (key: string, value: string) => storedValues.set(key, value),
    },
    serverClock: { getTime: () => 0 },
    connectionStore: createStore(() => ({ isOnline })),
    unsentCountStore: createStore(() => ({})),
  } as unknown as UserScope;
  const outbox = createOutbox(scope, [sender]);

  return {
    outbox,
    scope,
    sender,
    upload,
    removeFile,
    storedValues,
    stop: outbox.start(),
    getItems: () => outbox.itemStore.getState().items,
    getSentPayloads: () => sender.send.mock.calls.map(([item]) => item.payload),
  };
}

const flushPromises = () => jest.advanceTimersByTimeAsync(0);
const createPendingPromise = () => new Promise<never>(() => undefined);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('sending', () => {
  it('passes the uploaded URLs to the sender in attachment order', async () => {
    const { outbox, sender, scope } = startOutbox();
    outbox.enqueue(sender, { id: 'a', payload: 'text', attachments: PAGES });
    await flushPromises();

    const urls = [1, 2, 3].map(pageNumber => `memory://users/asha/note/a/${pageNumber}.jpg`);
    expect(sender.send).toHaveBeenCalledWith({ id: 'a', payload: 'text', urls }, scope);
  });

  it('removes a sent item and its local files', async () => {
    const { outbox, sender, removeFile, getItems } = startOutbox();
    outbox.enqueue(sender, { payload: 'text', attachments: [PAGES[0]!] });
    await flushPromises();

    expect(getItems()).toEqual([]);
    expect(removeFile).toHaveBeenCalledWith('pages/1.jpg');
  });

  it('sends one item of a queue at a time', async () => {
    const { outbox, sender, getSentPayloads } = startOutbox();
    sender.send.mockImplementationOnce(createPendingPromise);
    outbox.enqueue(sender, { queueId: 'thread', payload: 'first' });
    outbox.enqueue(sender, { queueId: 'thread', payload: 'second' });
    await flushPromises();

    expect(getSentPayloads()).toEqual(['first']);
  });

  it('ignores an ID that is already queued', () => {
    const { outbox, sender, getItems } = startOutbox({ isOnline: false });
    outbox.enqueue(sender, { id: 'a', payload: 'text' });
    outbox.enqueue(sender, { id: 'a', payload: 'text' });

    expect(getItems()).toHaveLength(1);
  });

  it('sends nothing after it is stopped', async () => {
    const { outbox, sender, stop } = startOutbox();
    stop();
    outbox.enqueue(sender, { payload: 'text' });
    await flushPromises();

    expect(sender.send).not.toHaveBeenCalled();
  });
});

describe('during an upload', () => {
  function startWithActiveUpload() {
    const context = startOutbox();
    let finishUpload = () => {};
    context.upload.mockReturnValueOnce(
      new Promise(resolve => (finishUpload = () => resolve('memory://1'))),
    );
    const options = { id: 'a', queueId: 'thread', payload: 'first', attachments: PAGES };
    context.outbox.enqueue(context.sender, options);
    return { ...context, finishUpload };
  }

  it('does not write a discarded item', async () => {
    const { outbox, sender, finishUpload } = startWithActiveUpload();
    outbox.discard('a');
    finishUpload();
    await flushPromises();

    expect(sender.send).not.toHaveBeenCalled();
  });

  it("sends the queue's next item without waiting for a discarded one", async () => {
    const { outbox, sender, getSentPayloads } = startWithActiveUpload();
    outbox.discard('a');
    outbox.enqueue(sender, { queueId: 'thread', payload: 'second' });
    await flushPromises();

    expect(getSentPayloads()).toEqual(['second']);
  });

  it('does not write the item after the outbox is stopped', async () => {
    const { stop, sender, finishUpload } = startWithActiveUpload();
    stop();
    finishUpload();
    await flushPromises();

    expect(sender.send).not.toHaveBeenCalled();
  });

  it('retries an upload that timed out in the background when the app returns', async () => {
    const { scope, getSentPayloads } = startWithActiveUpload();
    scope.connectionStore.setState({ isForeground: false });
    await jest.advanceTimersByTimeAsync(UPLOAD_IDLE_TIMEOUT_MS);
    scope.connectionStore.setState({ isForeground: true });
    await flushPromises();

    expect(getSentPayloads()).toEqual(['first']);
  });
});

describe('offline', () => {
  it('counts pending items as unsent', () => {
    const { outbox, sender, scope } = startOutbox({ isOnline: false });
    outbox.enqueue(sender, { payload: 'text' });

    expect(scope.unsentCountStore.getState()).toEqual({ outbox: 1 });
  });

  it('sends a queue in order on reconnect', async () => {
    const { outbox, sender, scope, getSentPayloads } = startOutbox({ isOnline: false });
    ['first', 'second'].forEach(payload => outbox.enqueue(sender, { queueId: 'thread', payload }));
    scope.connectionStore.setState({ isOnline: true });
    await flushPromises();

    expect(getSentPayloads()).toEqual(['first', 'second']);
  });

  it('sends a pending item with its original ID after a restart', async () => {
    const { outbox, sender, storedValues } = startOutbox({ isOnline: false });
    const id = outbox.enqueue(sender, { payload: 'text' });
    const restarted = startOutbox({ storedValues });
    await flushPromises();

    expect(restarted.sender.send.mock.calls.map(([item]) => item.id)).toEqual([id]);
  });

  it('keeps an item pending when the connection drops during its write', async () => {
    const { outbox, sender, scope, getItems } = startOutbox();
    sender.send.mockImplementationOnce(createPendingPromise);
    outbox.enqueue(sender, { payload: 'text' });
    scope.connectionStore.setState({ isOnline: false });
    await jest.advanceTimersByTimeAsync(WRITE_TIMEOUT_MS);

    expect(getItems()).toMatchObject([{ failure: null }]);
  });

  it.each([
    ['upload_failed', 2],
    ['permission_denied', 1],
  ] as const)('on reconnect, an item that failed with %s has %d attempts', async (code, count) => {
    const { outbox, sender, scope } = startOutbox();
    sender.send.mockRejectedValueOnce(new AppError(code, 'failed'));
    outbox.enqueue(sender, { payload: 'text' });
    await flushPromises();
    scope.connectionStore.setState({ isOnline: false });
    scope.connectionStore.setState({ isOnline: true });
    await flushPromises();

    expect(sender.send).toHaveBeenCalledTimes(count);
  });
});

describe('failure', () => {
  async function startWithRefusedItem() {
    const context = startOutbox();
    context.sender.send.mockRejectedValueOnce(new AppError('permission_denied', 'refused'));
    context.outbox.enqueue(context.sender, { id: 'a', queueId: 'thread', payload: 'first' });
    context.outbox.enqueue(context.sender, { id: 'b', queueId: 'thread', payload: 'second' });
    await flushPromises();
    return context;
  }

  it('marks a refused item failed and holds the rest of its queue', async () => {
    const { getItems } = await startWithRefusedItem();

    expect(getItems().map(item => item.failure?.code)).toEqual(['permission_denied', undefined]);
  });

  it('sends other queues', async () => {
    const { outbox, sender, getSentPayloads } = await startWithRefusedItem();
    outbox.enqueue(sender, { payload: 'other' });
    await flushPromises();

    expect(getSentPayloads()).toEqual(['first', 'other']);
  });

  it('resumes the queue in order on retry', async () => {
    const { outbox, getSentPayloads } = await startWithRefusedItem();
    outbox.retry('a');
    await flushPromises();

    expect(getSentPayloads()).toEqual(['first', 'first', 'second']);
  });

  it('resumes the queue without a discarded item', async () => {
    const { outbox, getSentPayloads } = await startWithRefusedItem();
    outbox.discard('a');
    await flushPromises();

    expect(getSentPayloads()).toEqual(['first', 'second']);
  });

  it('uploads only the remaining files when retried after a restart', async () => {
    const { outbox, sender, upload, storedValues } = startOutbox();
    upload.mockResolvedValueOnce('memory://1').mockRejectedValueOnce(new Error('reset'));
    const id = outbox.enqueue(sender, { payload: 'text', attachments: PAGES });
    await flushPromises();
    const restarted = startOutbox({ storedValues });
    restarted.outbox.retry(id);
    await flushPromises();

    const uploadedPaths = restarted.upload.mock.calls.map(([file]) => file.path);
    expect(uploadedPaths).toEqual(['pages/2.jpg', 'pages/3.jpg']);
  });

  it('fails an upload that makes no progress with timeout', async () => {
    const { outbox, sender, upload, getItems } = startOutbox();
    upload.mockImplementationOnce(createPendingPromise);
    outbox.enqueue(sender, { payload: 'text', attachments: PAGES });
    await jest.advanceTimersByTimeAsync(UPLOAD_IDLE_TIMEOUT_MS);

    expect(getItems()).toMatchObject([{ failure: { code: 'timeout' } }]);
  });

  it('does not time out a slow upload that reports progress', async () => {
    const { outbox, sender, upload, getItems } = startOutbox();
    upload.mockImplementationOnce(createPendingPromise);
    outbox.enqueue(sender, { payload: 'text', attachments: PAGES });
    await jest.advanceTimersByTimeAsync(UPLOAD_IDLE_TIMEOUT_MS - 1);
    upload.mock.calls[0]![2](0.5);
    await jest.advanceTimersByTimeAsync(UPLOAD_IDLE_TIMEOUT_MS - 1);

    expect(getItems()).toMatchObject([{ failure: null }]);
  });
});
