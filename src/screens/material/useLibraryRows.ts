import {
  groupMaterials,
  isRecentlyUpdated,
  searchMaterials,
  sortMaterials,
  type Material,
  type MaterialGroup,
} from '@lamplight/domain';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { getLoadedData, mapLoadState, type LoadState } from '../../hooks/loadState';
import { useAppScope } from '../../hooks/useAppScope';
import { useUserInstance } from '../../hooks/useUserScope';
import { createMaterialDownloads } from '../../store/material/downloads';
import { useCourseMaterials } from './useCourseMaterials';

export const LIBRARY_VIEWS = ['subjects', 'updated', 'saved'] as const;
export type LibraryView = (typeof LIBRARY_VIEWS)[number];

export type LibraryRow = Material | { id: string; type: 'subject'; group: MaterialGroup };

/** The course's subjects, or the files that match the view and `searchText`. */
export function useLibraryRows(
  courseId: string,
  view: LibraryView,
  searchText: string,
): LoadState<LibraryRow[]> {
  const { serverClock } = useAppScope();
  const copies = useStore(useUserInstance(createMaterialDownloads).copyStore);
  const state = useCourseMaterials(courseId);
  const materials = getLoadedData(state);

  const rows = useMemo((): LibraryRow[] => {
    if (view === 'subjects' && searchText === '') {
      const groups = groupMaterials(materials ?? [], 'subject');
      return groups.map(group => ({ id: group.name, type: 'subject', group }));
    }
    const matches = searchMaterials(materials ?? [], searchText);
    if (view === 'updated') {
      return matches
        .filter(material => isRecentlyUpdated(material, serverClock.getTime()))
        .sort((a, b) => b.updatedAt - a.updatedAt);
    }
    return sortMaterials(view === 'saved' ? matches.filter(({ id }) => copies[id]) : matches);
  }, [materials, view, searchText, copies, serverClock]);

  return mapLoadState(state, () => rows);
}
