import type { ClassSession } from '@lamplight/domain';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge, Card, Column, IconLabel, Row, Text, Touchable } from '../../components';
import { useFormatters } from '../../hooks/useFormatters';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { useProfile } from '../../hooks/useUserScope';
import { spacing } from '../../theme';
import { LiveBadge, ParticipantCount } from './SessionBadges';
import { SessionButton, useSessionAction } from './SessionButton';

/** The feature card of a live or upcoming class, with its main action. */
export function SessionHero({ session }: { session: ClassSession }): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useMainNavigation();
  const { formatDateTime } = useFormatters();
  const userId = useProfile().id;
  const action = useSessionAction(session, session.teacherId === userId);
  const isLive = session.status === 'live';
  const startText = formatDateTime(session.startAt);

  return (
    <Card variant="feature">
      <Touchable
        accessibilityLabel={`${session.title}, ${isLive ? t('classes.status.live') : startText}`}
        onPress={() => navigate('ClassDetail', { sessionId: session.id })}
        style={styles.summary}
      >
        <Row justify="space-between" wrap>
          {isLive ? <LiveBadge /> : <Badge tone="primary" label={t('classes.nextClass')} />}
          {isLive ? (
            <ParticipantCount session={session} color="onFeatureSecondary" />
          ) : (
            <IconLabel icon={Clock} color="onFeatureSecondary" label={startText} />
          )}
        </Row>
        <Column gap="none">
          <Text variant="heading" color="onFeature" numberOfLines={2}>
            {session.title}
          </Text>
          <Text variant="bodySmall" color="onFeatureSecondary" numberOfLines={2}>
            {session.teacherName} · {session.batchName}
          </Text>
        </Column>
      </Touchable>
      {action && <SessionButton sessionId={session.id} action={action} />}
    </Card>
  );
}

const styles = StyleSheet.create({ summary: { gap: spacing.md } });
