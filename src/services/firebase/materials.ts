import type { Material, MaterialNote } from '@lamplight/domain';
import {
  collection,
  doc,
  documentId,
  limit,
  orderBy,
  query,
  startAfter,
  startAt,
  where,
} from 'firebase/firestore';
import type { Subscription } from '../subscription';
import type { FirebaseClient } from './client';
import { fetchDocument, subscribeToDocument, subscribeToQuery } from './reads';

/** Starts at `modifiedAt`, or after the material with that `modifiedAt` and `id`. */
export interface MaterialCursor {
  modifiedAt: number;
  id?: string;
}

export interface MaterialService {
  subscribeToMaterial(materialId: string): Subscription<Material | null>;
  /** Ordered by `modifiedAt`. Includes tombstones. */
  subscribeToChanges(
    courseId: string,
    cursor: MaterialCursor,
    maxCount: number,
  ): Subscription<Material[]>;
  fetchNote(materialId: string): Promise<MaterialNote | null>;
}

export function createMaterialService({ firestore }: FirebaseClient): MaterialService {
  return {
    subscribeToMaterial: materialId => subscribeToDocument(doc(firestore, 'materials', materialId)),

    subscribeToChanges: (courseId, { modifiedAt, id }, maxCount) =>
      subscribeToQuery(
        query(
          collection(firestore, 'materials'),
          where('courseId', '==', courseId),
          orderBy('modifiedAt'),
          orderBy(documentId()),
          id === undefined ? startAt(modifiedAt) : startAfter(modifiedAt, id),
          limit(maxCount),
        ),
      ),

    fetchNote: materialId => fetchDocument(doc(firestore, 'materialNotes', materialId)),
  };
}
