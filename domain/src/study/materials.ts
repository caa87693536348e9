import { groupByKey } from '../collections';
import { MEGABYTE } from '../media';
import { DAY_MS } from '../time';

export const MATERIAL_TYPES = ['pdf', 'video', 'note'] as const;
export type MaterialType = (typeof MATERIAL_TYPES)[number];

export const MAX_MATERIAL_BYTES = { pdf: 50 * MEGABYTE, video: 200 * MEGABYTE } as const;
export const MAX_NOTE_LENGTH = 20_000;
export const MAX_MATERIAL_SECTION_LENGTH = 60;
export const UPDATED_BADGE_DURATION_MS = 7 * DAY_MS;

/** `materials/{id}` */
export interface Material {
  id: string;
  courseId: string;
  authorId: string;
  title: string;
  subject: string;
  topic: string;
  type: MaterialType;
  /** Null for a note. */
  url: string | null;
  sizeBytes: number;
  /** Identifies one version of the file or the note's text. */
  contentId: string;
  /** When `contentId` last changed. */
  updatedAt: number;
  /** When any field last changed. Devices read the changes since their last value. */
  modifiedAt: number;
  /** A deleted material stays as a tombstone, so that devices remove their copies. */
  isDeleted: boolean;
}

/** `materialNotes/{materialId}`: apart from its material, so that lists stay small. */
export interface MaterialNote {
  id: string;
  courseId: string;
  text: string;
}

export interface MaterialGroup {
  name: string;
  materials: Material[];
}

export function isRecentlyUpdated(material: Material, currentTime: number): boolean {
  return currentTime - material.updatedAt < UPDATED_BADGE_DURATION_MS;
}

/** Orders "Part 2" before "Part 10", without the cost of `localeCompare` on Hermes. */
function toSortKey(text: string): string {
  return text.toLowerCase().replace(/\d+/g, digits => digits.padStart(8, '0'));
}

function sortByText<Item>(items: readonly Item[], getText: (item: Item) => string): Item[] {
  return items
    .map(item => ({ item, sortKey: toSortKey(getText(item)) }))
    .sort((a, b) => Number(a.sortKey > b.sortKey) - Number(a.sortKey < b.sortKey))
    .map(({ item }) => item);
}

export function sortMaterials(materials: readonly Material[]): Material[] {
  return sortByText(materials, material => material.title);
}

/** Groups by subject or topic, ignoring case. The groups are ordered by name. */
export function groupMaterials(
  materials: readonly Material[],
  field: 'subject' | 'topic',
): MaterialGroup[] {
  const groups = [...groupByKey(materials, material => material[field].toLowerCase()).values()].map(
    members => ({ name: members[0]?.[field] ?? '', materials: members }),
  );
  return sortByText(groups, group => group.name);
}

export function filterBySubject(materials: readonly Material[], subject: string): Material[] {
  return materials.filter(material => material.subject.toLowerCase() === subject.toLowerCase());
}

/** Keeps the materials whose title, subject and topic together contain every word. */
export function searchMaterials(materials: readonly Material[], searchText: string): Material[] {
  const words = searchText.toLowerCase().split(/\s+/);
  return materials.filter(({ title, subject, topic }) => {
    const text = `${title} ${subject} ${topic}`.toLowerCase();
    return words.every(word => text.includes(word));
  });
}
