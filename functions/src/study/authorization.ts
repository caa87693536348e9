import { AppError, canEditAuthoredItem, type UserProfile } from '@lamplight/domain';

export function assertAuthor(caller: UserProfile, item: { id: string; authorId: string }): void {
  if (!canEditAuthoredItem(caller, item)) {
    throw new AppError('permission_denied', `user ${caller.id} is not the author of ${item.id}`);
  }
}

export function assertCourseMember(caller: UserProfile, courseId: string): void {
  if (!caller.courseIds.includes(courseId)) {
    throw new AppError(
      'permission_denied',
      `user ${caller.id} is not a member of course ${courseId}`,
    );
  }
}

export function assertUnchanged<Item>(stored: Item, request: Partial<Item>, key: keyof Item): void {
  if (stored[key] !== request[key]) {
    throw new AppError(
      'invalid_request',
      `${String(key)} must stay ${stored[key]}, received ${request[key]}`,
    );
  }
}
