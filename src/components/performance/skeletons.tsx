import type { ReactNode } from 'react';
import { Card, Column, Row, Skeleton } from '..';

const STAT_COUNT = 3;

export function StatsSkeleton(): ReactNode {
  return (
    <Card>
      <Row>
        {Array.from({ length: STAT_COUNT }, (_, index) => (
          <Column key={index} gap="sm" align="center" fill>
            <Skeleton width={48} height={22} />
            <Skeleton width={72} height={12} />
          </Column>
        ))}
      </Row>
    </Card>
  );
}

export function ChartSkeleton(): ReactNode {
  return (
    <Card>
      <Skeleton width="60%" height={28} />
      <Skeleton height={176} />
      <Skeleton height={56} />
    </Card>
  );
}

export function PerformanceSkeleton(): ReactNode {
  return (
    <>
      <StatsSkeleton />
      <ChartSkeleton />
    </>
  );
}
