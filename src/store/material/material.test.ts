import { AppError } from '@lamplight/domain';
import { buildMaterial } from '../../../tests/support/studyFactory';
import { createMemoryStorage, createTestServices } from '../../../tests/support/testServices';
import { createAppScope } from '../appScope';
import { createUserScope } from '../userScope';
import { createMaterialCatalog, SYNC_OVERLAP_MS, SYNC_PAGE_SIZE } from './catalog';
import { createMaterialDownloads } from './downloads';

const FIRST_PATH = 'users/asha/material/digoxin/v1.pdf';
const SECOND_PATH = 'users/asha/material/digoxin/v2.pdf';

/** A second call with the same `storage` simulates a restart. */
async function startApp(storage = createMemoryStorage()) {
  const filePaths = new Set<string>();
  const listeners: { cursor: unknown; onData: (changes: unknown[]) => void }[] = [];
  const download = jest.fn(async (_url, path) => void filePaths.add(path));
  const services = createTestServices({
    storage,
    mediaStore: { getUrl: async url => url },
    fileStore: { download, remove: async path => void filePaths.delete(path) },
    materials: {
      fetchNote: async id => ({ id, courseId: 'norcet', text: 'Count the pulse.' }),
      subscribeToChanges:
        (_courseId, cursor) =>
        ({ onData }) => {
          listeners.push({ cursor, onData });
          return () => undefined;
        },
    },
  });
  const scope = await createUserScope(await createAppScope(services), 'asha');
  const catalog = scope.getInstance(createMaterialCatalog);
  catalog.syncCourse('norcet')({ onData: jest.fn(), onError: jest.fn() });

  return {
    scope,
    catalog,
    downloads: scope.getInstance(createMaterialDownloads),
    download,
    filePaths,
    getCursor: () => listeners.at(-1)!.cursor,
    async emitChanges(changes) {
      listeners.at(-1)!.onData(changes);
      await flushPromises();
    },
    async restartApp() {
      await flushPromises();
      return startApp(storage);
    },
  };
}

const flushPromises = () => new Promise(resolve => setImmediate(resolve));

describe('the catalog', () => {
  it('has its materials after a restart, before any response', async () => {
    const app = await startApp();
    await app.emitChanges([buildMaterial()]);
    const { catalog } = await app.restartApp();
    expect(catalog.findMaterial(['norcet'], 'digoxin')).toEqual(buildMaterial());
  });

  it('reads only recent changes after a restart', async () => {
    const app = await startApp();
    await app.emitChanges([buildMaterial({ modifiedAt: 5_000_000 })]);
    expect((await app.restartApp()).getCursor()).toEqual({
      modifiedAt: 5_000_000 - SYNC_OVERLAP_MS,
    });
  });

  it('does not skip earlier changes after one material was read on its own', async () => {
    const app = await startApp();
    app.catalog.applyChange(buildMaterial({ modifiedAt: 5_000_000 }));
    expect((await app.restartApp()).getCursor()).toEqual({ modifiedAt: -SYNC_OVERLAP_MS });
  });

  it('continues after the last material of a full page', async () => {
    const app = await startApp();
    await app.emitChanges(
      Array.from({ length: SYNC_PAGE_SIZE }, (_, index) => buildMaterial({ id: `m${index + 1}` })),
    );
    expect(app.getCursor()).toEqual({ modifiedAt: 0, id: `m${SYNC_PAGE_SIZE}` });
  });

  it('removes a deleted material and its saved file', async () => {
    const app = await startApp();
    await app.emitChanges([buildMaterial()]);
    await app.downloads.saveCopy(buildMaterial());
    await app.emitChanges([buildMaterial({ isDeleted: true })]);

    expect(app.catalog.findMaterial(['norcet'], 'digoxin')).toBeUndefined();
    expect([...app.filePaths]).toEqual([]);
  });
});

describe('downloads', () => {
  it('opens a saved note after a restart', async () => {
    const app = await startApp();
    await app.downloads.saveCopy(buildMaterial({ type: 'note', url: null }));
    const { downloads } = await app.restartApp();
    expect(await downloads.openCopy('digoxin')).toBe('Count the pulse.');
  });

  it('replaces the copy of an updated file', async () => {
    const { downloads, filePaths } = await startApp();
    await downloads.saveCopy(buildMaterial());
    await downloads.saveCopy(buildMaterial({ contentId: 'v2' }));
    expect([...filePaths]).toEqual([SECOND_PATH]);
  });

  it('keeps the earlier copy when an update fails to download', async () => {
    const { downloads, download } = await startApp();
    await downloads.saveCopy(buildMaterial());
    download.mockRejectedValueOnce(new AppError('download_failed', 'status 503'));
    await downloads.saveCopy(buildMaterial({ contentId: 'v2' }));
    expect(downloads.copyStore.getState().digoxin).toMatchObject({ path: FIRST_PATH });
  });

  it('downloads once for two concurrent requests', async () => {
    const { downloads, download } = await startApp();
    await Promise.all([downloads.saveCopy(buildMaterial()), downloads.saveCopy(buildMaterial())]);
    expect(download).toHaveBeenCalledTimes(1);
  });

  it('drops a download that ends after sign-out', async () => {
    const { downloads, filePaths, scope } = await startApp();
    const saving = downloads.saveCopy(buildMaterial());
    scope.signOutTasks.forEach(runTask => runTask());
    await saving;
    expect([...filePaths]).toEqual([]);
  });

  it('removes the text of saved notes when storage is cleared', async () => {
    const { downloads } = await startApp();
    await downloads.saveCopy(buildMaterial({ type: 'note', url: null }));
    await downloads.removeAllCopies();
    expect(await downloads.openCopy('digoxin')).toBeNull();
  });
});
