import type { Material } from '@lamplight/domain';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import type { LoadState } from '../../hooks/loadState';
import { useOwnBatches } from '../../hooks/useOwnBatches';
import { useSubscription } from '../../hooks/useSubscription';
import { useUserInstance } from '../../hooks/useUserScope';
import { createMaterialCatalog } from '../../store/material/catalog';

/** The device's copy of the course's materials, or null when it has none. */
export function useStoredMaterials(courseId: string): Material[] | null {
  const catalog = useUserInstance(createMaterialCatalog);
  const { materialsById, syncedUntil } = useStore(catalog.getCourseStore(courseId));
  return useMemo(
    () => (syncedUntil === null ? null : Object.values(materialsById)),
    [materialsById, syncedUntil],
  );
}

/** The course's materials, kept up to date while the component is mounted. */
export function useCourseMaterials(courseId: string): LoadState<Material[]> {
  const catalog = useUserInstance(createMaterialCatalog);
  const syncState = useSubscription(['materialSync', courseId], () => catalog.syncCourse(courseId));
  const materials = useStoredMaterials(courseId);

  return materials === null && syncState.status !== 'content'
    ? syncState
    : { status: 'content', data: materials ?? [] };
}

/** The titles of the user's courses, by course ID. */
export function useCourseTitles(): Map<string, string> {
  return new Map(useOwnBatches().map(batch => [batch.courseId, batch.courseTitle]));
}
