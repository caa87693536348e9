import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PillGroup } from '../../components';
import { MAX_TIMELINE_LENGTH } from './usePerformance';

const RANGE_TEST_COUNTS = [5, 10, 30];
export const DEFAULT_RANGE = 10;

interface RangePillsProps {
  /** The number of tests that exist. A range that would show all of them is not offered. */
  testCount: number;
  /** The number of latest tests to show. */
  range: number;
  onChange: (range: number) => void;
}

export function RangePills({ testCount, range, onChange }: RangePillsProps): ReactNode {
  const { t } = useTranslation();
  const partialRanges = RANGE_TEST_COUNTS.filter(count => count < testCount);
  if (partialRanges.length === 0) {
    return null;
  }
  return (
    <PillGroup
      options={[
        ...partialRanges.map(count => ({
          value: count,
          label: t('performance.range.latest', { total: count }),
        })),
        { value: MAX_TIMELINE_LENGTH, label: t('performance.range.all') },
      ]}
      value={partialRanges.includes(range) ? range : MAX_TIMELINE_LENGTH}
      onChange={onChange}
    />
  );
}
