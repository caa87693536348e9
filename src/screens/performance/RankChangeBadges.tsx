import type { ReactNode } from 'react';
import type { Attempt } from '@lamplight/domain';

export function RankChangeBadges(_props: { attempt: Attempt }): ReactNode {
  return null;
}
