import { getIndiaDayStart, MINUTE_MS, type ClassSession } from '@lamplight/domain';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Card, Column, Row, Text } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { useMainNavigation } from '../../../hooks/useMainNavigation';
import { useServerTime } from '../../../hooks/useServerTime';
import { createThemedStyles, radii, spacing } from '../../../theme';
import { CountdownBadge } from '../SessionBadges';
import { formatWeekdays } from '../weekdays';
import { useSessionByline } from './useSessionByline';

export const TIME_COLUMN_WIDTH = 50;

export function UpcomingCard({ session }: { session: ClassSession }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { navigate } = useMainNavigation();
  const formatters = useFormatters();
  const byline = useSessionByline(session);
  const { id, title, startAt, durationMin, isSpecial, isoWeekdays } = session;
  const isToday = getIndiaDayStart(startAt) <= useServerTime(MINUTE_MS);
  const isRecurrenceShown = !isToday && isoWeekdays.length > 0;
  const [clockTime, dayPeriod] = formatters.formatTime(startAt).split(/\s/);

  return (
    <Card
      accessibilityLabel={`${title}, ${formatters.formatDateTime(startAt)}, ${byline}`}
      onPress={() => navigate('ClassDetail', { sessionId: id })}
      style={styles.card}
    >
      <Column gap="none" align="center" style={styles.time}>
        <Text variant="heading">{clockTime}</Text>
        <Text variant="caption" color="textSecondary">
          {dayPeriod}
        </Text>
      </Column>
      <View style={styles.rule} />
      <Column gap="xs" fill>
        <Column gap="none">
          <Text variant="subheading" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {byline} · {t('common.time.minutes', { minutes: durationMin })}
          </Text>
        </Column>
        {(isToday || isSpecial || isRecurrenceShown) && (
          <Row gap="xs" wrap>
            {isToday && <CountdownBadge startAt={startAt} tone="accent" />}
            {isSpecial && <Badge tone="flagged" label={t('classes.special')} />}
            {isRecurrenceShown && (
              <Badge icon={Repeat} label={formatWeekdays(formatters, isoWeekdays)} />
            )}
          </Row>
        )}
      </Column>
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.md },
  time: { minWidth: TIME_COLUMN_WIDTH },
  rule: {
    width: 3,
    alignSelf: 'stretch',
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
}));
