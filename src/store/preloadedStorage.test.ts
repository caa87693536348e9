import { createMemoryStorage } from '../../tests/support/testServices';
import { createPersistedStore } from './persistedStore';
import { preloadStorage } from './preloadedStorage';

it('reads only the entries under its prefix', async () => {
  const storage = await preloadStorage(
    createMemoryStorage({ 'users/a/x': '1', 'users/b/y': '2' }),
    'users/a/',
  );
  expect([storage.getItem('x'), storage.getItem('y')]).toEqual(['1', null]);
});

it('removes its own entries on destroy, and no others', async () => {
  const deviceStorage = createMemoryStorage({ 'users/a/x': '1', 'app/settings': '2' });
  const storage = await preloadStorage(deviceStorage, 'users/a/');
  storage.setItem('y', '3');
  await storage.destroy();
  expect(await deviceStorage.getAllKeys()).toEqual(['app/settings']);
});

it('ignores a write after destroy', async () => {
  const deviceStorage = createMemoryStorage();
  const storage = await preloadStorage(deviceStorage, 'users/a/');
  await storage.destroy();
  await storage.setItem('x', '1');
  expect(await deviceStorage.getAllKeys()).toEqual([]);
});

it('loads when an entry cannot be read', async () => {
  const deviceStorage = {
    ...createMemoryStorage({ 'app/x': '1' }),
    getItem: () => Promise.reject(new Error('corrupt row')),
  };
  expect((await preloadStorage(deviceStorage, 'app/')).getItem('x')).toBeNull();
});

it('loads when the keys cannot be listed', async () => {
  const deviceStorage = {
    ...createMemoryStorage({ 'app/x': '1' }),
    getAllKeys: () => Promise.reject(new Error('corrupt database')),
  };
  expect((await preloadStorage(deviceStorage, 'app/')).getItem('x')).toBeNull();
});

it('starts a store from its initial state when the stored JSON is corrupt', async () => {
  const storage = await preloadStorage(createMemoryStorage({ 'app/counter': '{"state":' }), 'app/');
  const store = createPersistedStore(storage, {
    name: 'counter',
    version: 1,
    initialState: { count: 0 },
  });
  expect(store.getState()).toEqual({ count: 0 });
});
