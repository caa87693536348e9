import Award from 'lucide-react-native/icons/award';
import MoveRight from 'lucide-react-native/icons/move-right';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Row } from '..';

const TREND_STYLES = {
  up: { icon: TrendingUp, tone: 'success', featureColor: 'onFeatureSuccess' },
  down: { icon: TrendingDown, tone: 'error', featureColor: 'onFeatureError' },
  same: { icon: MoveRight, tone: 'neutral', featureColor: 'onFeatureSecondary' },
} as const;

type Trend = keyof typeof TREND_STYLES;

export function getTrend(change: number): (typeof TREND_STYLES)[Trend] & { name: Trend } {
  if (change === 0) {
    return { ...TREND_STYLES.same, name: 'same' };
  }
  const name = change > 0 ? 'up' : 'down';
  return { ...TREND_STYLES[name], name };
}

interface ProgressBadgesProps {
  /** Positive when the student moved up. Null when there is no earlier test. */
  rankChange: number | null;
  isPersonalBest: boolean;
  isOnFeature?: boolean;
}

export function ProgressBadges({
  rankChange,
  isPersonalBest,
  isOnFeature = false,
}: ProgressBadgesProps): ReactNode {
  const { t } = useTranslation();
  if (rankChange === null && !isPersonalBest) {
    return null;
  }
  const { name, icon, tone, featureColor } = getTrend(rankChange ?? 0);

  return (
    <Row gap="xs" wrap>
      {rankChange !== null && (
        <Badge
          icon={icon}
          tone={isOnFeature ? { foreground: featureColor, background: 'featureFill' } : tone}
          label={t(`performance.rankChange.${name}`, { count: Math.abs(rankChange) })}
        />
      )}
      {isPersonalBest && (
        <Badge
          icon={Award}
          tone={isOnFeature ? { foreground: 'primary', background: 'featureFill' } : 'accent'}
          label={t('performance.personalBest')}
        />
      )}
    </Row>
  );
}
