import { MINUTE_MS, type Material } from '@lamplight/domain';
import type { StoreApi } from 'zustand/vanilla';
import type { MaterialCursor } from '../../services/firebase/materials';
import type { Subscription, Unsubscribe } from '../../services/types';
import { createPersistedStore } from '../persistedStore';
import type { UserScope } from '../userScope';
import { createMaterialDownloads } from './downloads';

export const SYNC_PAGE_SIZE = 250;
/** `modifiedAt` is read before its commit, so a change can appear after one with a later value. */
export const SYNC_OVERLAP_MS = 2 * MINUTE_MS;

interface CourseState {
  materialsById: Record<string, Material>;
  /** The latest `modifiedAt` received, or null when nothing has been read yet. */
  syncedUntil: number | null;
}

/** The device's copy of each course's material list. Browsing and search read only this copy. */
export interface MaterialCatalog {
  getCourseStore(courseId: string): StoreApi<CourseState>;
  findMaterial(courseIds: string[], materialId: string): Material | undefined;
  /** Stores a material that was read outside a sync. */
  applyChange(material: Material): void;
  /** Applies the changes since the last sync, page by page and then live. Emits after each. */
  syncCourse(courseId: string): Subscription<void>;
}

export function createMaterialCatalog(scope: UserScope): MaterialCatalog {
  const downloads = scope.getInstance(createMaterialDownloads);
  // One storage entry per course: Android cannot read an entry larger than 2 MB.
  const courseStores = new Map<string, StoreApi<CourseState>>();

  function getCourseStore(courseId: string): StoreApi<CourseState> {
    const store =
      courseStores.get(courseId) ??
      createPersistedStore<CourseState>(scope.storage, {
        name: `materialCatalog/${courseId}`,
        version: 1,
        initialState: { materialsById: {}, syncedUntil: null },
      });
    courseStores.set(courseId, store);
    return store;
  }

  function applyChanges(courseId: string, changes: Material[], syncedUntil = 0): void {
    getCourseStore(courseId).setState(state => {
      const materialsById = { ...state.materialsById };
      for (const material of changes) {
        if (material.isDeleted) {
          delete materialsById[material.id];
        } else {
          materialsById[material.id] = material;
        }
      }
      return { materialsById, syncedUntil: Math.max(syncedUntil, state.syncedUntil ?? 0) };
    });
    Promise.allSettled(
      changes.filter(({ isDeleted }) => isDeleted).map(({ id }) => downloads.removeCopy(id)),
    );
  }

  function syncCourse(courseId: string): Subscription<void> {
    return observer => {
      const syncedUntil = getCourseStore(courseId).getState().syncedUntil ?? 0;
      let unsubscribe: Unsubscribe;

      function subscribeFrom(cursor: MaterialCursor): void {
        const subscribe = scope.services.materials.subscribeToChanges(
          courseId,
          cursor,
          SYNC_PAGE_SIZE,
        );
        unsubscribe = subscribe({
          onError: observer.onError,
          onData(changes) {
            const lastChange = changes.at(-1);
            applyChanges(courseId, changes, lastChange?.modifiedAt);
            observer.onData();
            if (lastChange && changes.length === SYNC_PAGE_SIZE) {
              unsubscribe();
              subscribeFrom({ modifiedAt: lastChange.modifiedAt, id: lastChange.id });
            }
          },
        });
      }

      subscribeFrom({ modifiedAt: syncedUntil - SYNC_OVERLAP_MS });
      return () => unsubscribe();
    };
  }

  return {
    getCourseStore,
    applyChange: material => applyChanges(material.courseId, [material]),
    syncCourse,
    findMaterial: (courseIds, materialId) =>
      courseIds
        .map(courseId => getCourseStore(courseId).getState().materialsById[materialId])
        .find(material => material !== undefined),
  };
}
