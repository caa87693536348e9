import type { ReactNode } from 'react';
import { Card, Column, Row, RowGroup, RowSkeleton, Skeleton } from '../../components';
import { radii } from '../../theme';

const LIST_CARD_COUNT = 4;

/** In the shape of the cards that have a time or a thumbnail beside their text. */
export function SessionListSkeleton({ leadingWidth }: { leadingWidth: number }): ReactNode {
  return Array.from({ length: LIST_CARD_COUNT }, (_, index) => (
    <Card key={index}>
      <Row gap="md">
        <Skeleton width={leadingWidth} height={60} />
        <Column gap="sm" fill>
          <Skeleton width="80%" height={16} />
          <Skeleton width="55%" height={10} />
          <Skeleton width={88} height={18} />
        </Column>
      </Row>
    </Card>
  ));
}

/** In the shape of SessionSummary and SessionFacts. */
export function SessionSkeleton(): ReactNode {
  return (
    <>
      <Skeleton height={104} radius={radii.feature} />
      <RowGroup>
        <RowSkeleton count={2} />
      </RowGroup>
    </>
  );
}

export function VideoSkeleton(): ReactNode {
  return <Skeleton height={200} radius={radii.card} />;
}

export function FieldSkeleton(): ReactNode {
  return (
    <Column gap="sm">
      <Skeleton width={72} />
      <Skeleton height={52} />
    </Column>
  );
}
