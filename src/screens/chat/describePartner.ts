import { isThreadReadOnly, type ChatRole, type ChatThread } from '@lamplight/domain';
import type { TFunction } from 'i18next';

/** Returns the line under the partner's name, such as "Parent of Asha Verma". */
export function describePartner(t: TFunction, thread: ChatThread, role: ChatRole): string {
  if (isThreadReadOnly(thread)) {
    return t('chat.readOnly.label');
  }
  return t(role === 'parent' ? 'chat.teacherOf' : 'chat.parentOf', {
    names: thread.wardNames.join(', '),
  });
}
