import type { UserProfile } from '../accounts/types';

/** An empty `authorId` marks a deleted account, whose items pass to the remaining teachers. */
export function canEditAuthoredItem(
  user: Pick<UserProfile, 'id' | 'role'>,
  { authorId }: { authorId: string },
): boolean {
  return user.role === 'teacher' && (authorId === user.id || authorId === '');
}
