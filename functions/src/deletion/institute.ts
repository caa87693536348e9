// Content that students still need passes from a deleted teacher to the institute.

export const INSTITUTE_ID = '';
/** Needs no translation. */
export const INSTITUTE_NAME = 'Lamplight';

/** The path prefix of the files of a user, or of the institute. */
export function getMediaDirectory(ownerId: string): string {
  return ownerId === INSTITUTE_ID ? 'institute/' : `users/${ownerId}/`;
}
