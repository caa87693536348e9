import type { ReactNode } from 'react';
import { Card } from '../Card';
import { Skeleton } from '../Skeleton';

const CARD_COUNT = 4;

/** In the shape of a list of cards with a badge, a title and a line of details. */
export function TextCardSkeleton(): ReactNode {
  return Array.from({ length: CARD_COUNT }, (_, index) => (
    <Card key={index}>
      <Skeleton width={72} height={22} />
      <Skeleton width="75%" height={18} />
      <Skeleton width="55%" height={12} />
    </Card>
  ));
}
