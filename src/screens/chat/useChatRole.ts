import type { ChatRole } from '@lamplight/domain';
import { useProfile } from '../../hooks/useUserScope';

/** Only parents and teachers reach a chat screen. */
export function useChatRole(): ChatRole {
  return useProfile().role === 'parent' ? 'parent' : 'teacher';
}
