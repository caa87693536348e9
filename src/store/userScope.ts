import { SECOND_MS, type UserProfile } from '@lamplight/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AppScope } from './appScope';
import { createPersistedStore } from './persistedStore';
import { preloadStorage, type PreloadedStorage } from './preloadedStorage';

const SIGN_OUT_TASK_TIMEOUT_MS = 3 * SECOND_MS;

export type ScopedFactory<Instance> = (scope: UserScope) => Instance;

/** The state of one signed-in user. Sign-out removes all of it from the device. */
export interface UserScope extends AppScope {
  userId: string;
  storage: PreloadedStorage;
  /** The FileStore directory for all of this user's files. */
  fileDirectory: string;
  /** The last profile received, so that the app starts offline. */
  profileStore: StoreApi<{ profile: UserProfile | null }>;
  /** The number of unsent items by source. Sign-out warns when any is above zero. */
  unsentCountStore: StoreApi<Record<string, number>>;
  /** Work that needs the user's credentials, such as removing the push token. */
  signOutTasks: Set<() => Promise<void>>;
  /** Returns this user's single instance of a store or controller, created on first use. */
  getInstance<Instance>(createInstance: ScopedFactory<Instance>): Instance;
}

export async function createUserScope(appScope: AppScope, userId: string): Promise<UserScope> {
  const storage = await preloadStorage(appScope.services.storage, `users/${userId}/`);
  const instances = new Map<ScopedFactory<unknown>, unknown>();

  const scope: UserScope = {
    ...appScope,
    userId,
    storage,
    fileDirectory: `users/${userId}`,
    profileStore: createPersistedStore<{ profile: UserProfile | null }>(storage, {
      name: 'profile',
      version: 1,
      initialState: { profile: null },
    }),
    unsentCountStore: createStore<Record<string, number>>(() => ({})),
    signOutTasks: new Set(),
    getInstance<Instance>(createInstance: ScopedFactory<Instance>) {
      if (!instances.has(createInstance)) {
        instances.set(createInstance, createInstance(scope));
      }
      return instances.get(createInstance) as Instance;
    },
  };
  return scope;
}

export async function signOutUser(scope: UserScope): Promise<void> {
  const { auth, fileStore, localNotifier } = scope.services;
  // Offline, a task's Firestore write never settles.
  await Promise.race([
    Promise.allSettled([...scope.signOutTasks].map(runTask => runTask())),
    new Promise(resolve => setTimeout(resolve, SIGN_OUT_TASK_TIMEOUT_MS)),
  ]);
  await Promise.allSettled([
    scope.storage.destroy(),
    fileStore.remove(scope.fileDirectory),
    localNotifier.cancelAll(),
  ]);
  await auth.signOut();
}
