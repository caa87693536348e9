import { isThreadReadOnly, type ChatRole, type ChatThread } from '@lamplight/domain';
import type { TFunction } from 'i18next';
import { getFirstName } from '../home/getFirstName';

/** Returns the line under the partner's name, such as "Parent of Asha Verma". */
export function describePartner(t: TFunction, thread: ChatThread, role: ChatRole): string {
  if (isThreadReadOnly(thread)) {
    return t('chat.readOnly.label');
  }
  return role === 'parent'
    ? t('chat.teacherOf', { names: thread.wardNames.map(name => getFirstName(name)).join(', ') })
    : t('chat.parentOf', { names: thread.wardNames.join(', ') });
}
