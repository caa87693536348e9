import type { ClassSession } from '@lamplight/domain';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, IconButton, Row, Screen, Text } from '../../../components';
import { VideoFrame } from '../../../components/video/VideoFrame';
import { useMainNavigation } from '../../../hooks/useMainNavigation';
import { spacing } from '../../../theme';
import { ParticipantCount } from '../SessionBadges';

interface RoomScreenProps {
  session: ClassSession;
  /** Fills the video area. */
  stage: ReactNode;
  isFullScreen?: boolean;
  onExitFullScreen?: () => void;
  footer: ReactNode;
  children: ReactNode;
}

/** The layout that every state of the live class shares. */
export function RoomScreen({
  session,
  stage,
  isFullScreen = false,
  onExitFullScreen = () => undefined,
  footer,
  children,
}: RoomScreenProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useMainNavigation();

  const header = (
    <Row gap="md">
      <IconButton
        icon={ChevronLeft}
        accessibilityLabel={t('common.back')}
        onPress={navigation.goBack}
      />
      <Column gap="none" fill>
        <Text variant="label" role="heading" numberOfLines={1}>
          {session.title}
        </Text>
        {session.status === 'live' ? (
          <ParticipantCount session={session} />
        ) : (
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {session.batchName}
          </Text>
        )}
      </Column>
    </Row>
  );

  return (
    <Screen
      hasGradient={false}
      offlineMessage={t('classes.live.offline')}
      header={header}
      footer={footer}
    >
      <VideoFrame
        isFullScreen={isFullScreen}
        onExitFullScreen={onExitFullScreen}
        style={styles.stage}
      >
        {stage}
      </VideoFrame>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({ stage: { marginTop: spacing.xs, marginBottom: spacing.sm } });
