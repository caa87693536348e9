import type { ReactNode } from 'react';
import { Skeleton } from '../../../components';
import { radii } from '../../../theme';

const OPTION_COUNT = 4;

export function QuestionSkeleton(): ReactNode {
  return (
    <>
      <Skeleton width="40%" height={20} />
      <Skeleton height={16} />
      <Skeleton width="70%" height={16} />
      {Array.from({ length: OPTION_COUNT }, (_, index) => (
        <Skeleton key={index} height={58} radius={radii.card} />
      ))}
    </>
  );
}
