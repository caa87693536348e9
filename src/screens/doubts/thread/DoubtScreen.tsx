import type { Doubt } from '@lamplight/domain';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import {
  Badge,
  Card,
  Divider,
  Row,
  Screen,
  ScreenHeader,
  ScrollContent,
  StoredImage,
  Text,
} from '../../../components';
import { LoadedScreen } from '../../../components/screen/LoadedScreen';
import { useServices } from '../../../hooks/useAppScope';
import { useReadFeedItems } from '../../../hooks/useFeedItems';
import { useFormatters } from '../../../hooks/useFormatters';
import { useOfflineCopy } from '../../../hooks/useOfflineCopy';
import { useOutboxItems } from '../../../hooks/useOutbox';
import { useSubscription } from '../../../hooks/useSubscription';
import { useProfile } from '../../../hooks/useUserScope';
import type { ScreenProps } from '../../../navigation/types';
import { doubtReplySender } from '../../../store/outbox/studySenders';
import { TestQuestion } from '../TestQuestion';
import { DoubtResolution } from './DoubtResolution';
import { ReplyComposer } from './ReplyComposer';
import { ReplyList } from './ReplyList';

const STATUS_TONES = { open: 'accent', answered: 'success', closed: 'neutral' } as const;

function QuestionCard({ doubt }: { doubt: Doubt }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  return (
    <Card>
      <Row justify="space-between">
        <Badge tone={STATUS_TONES[doubt.status]} label={t(`doubts.statuses.${doubt.status}`)} />
        <Text variant="caption" color="textSecondary">
          {formatDateTime(doubt.createdAt)}
        </Text>
      </Row>
      {doubt.question && <TestQuestion question={doubt.question} />}
      {doubt.imageUrl !== null && (
        <StoredImage
          url={doubt.imageUrl}
          accessibilityLabel={t('doubts.photo')}
          style={styles.photo}
        />
      )}
      {doubt.question && doubt.text !== '' && <Divider />}
      {doubt.text !== '' && <Text selectable>{doubt.text}</Text>}
    </Card>
  );
}

function DoubtThread({ doubt }: { doubt: Doubt }): ReactNode {
  const { t } = useTranslation();
  const isOwn = doubt.studentId === useProfile().id;
  const hasUnsentReply = useOutboxItems(doubtReplySender, doubt.id).length > 0;
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const subject = t(`doubts.subjects.${doubt.subject}`);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollViewRef.current?.scrollToEnd(),
    );
    return () => subscription.remove();
  }, []);

  function scrollToEnd(): void {
    // The new reply has no layout until the next frame.
    requestAnimationFrame(() => scrollViewRef.current?.scrollToEnd());
  }

  return (
    <Screen
      header={
        isOwn ? (
          <ScreenHeader title={subject} />
        ) : (
          <ScreenHeader title={doubt.studentName} subtitle={subject} />
        )
      }
      offlineMessage={t('material.unsent.offlineBanner')}
      footer={<ReplyComposer doubt={doubt} />}
    >
      <ScrollContent ref={scrollViewRef}>
        <QuestionCard doubt={doubt} />
        <ReplyList doubt={doubt} onLastReplyChange={scrollToEnd} />
        {isOwn && !hasUnsentReply && <DoubtResolution doubt={doubt} />}
      </ScrollContent>
    </Screen>
  );
}

export function DoubtScreen({ route }: ScreenProps<'Doubt'>): ReactNode {
  const { doubtId } = route.params;
  const { t } = useTranslation();
  const { doubts } = useServices();
  const state = useOfflineCopy(
    `doubt/${doubtId}`,
    useSubscription(['doubt', doubtId], () => doubts.subscribeToDoubt(doubtId)),
  );
  useReadFeedItems(doubtId);

  return (
    <LoadedScreen title={t('doubts.thread.title')} state={state}>
      {doubt => <DoubtThread key={doubt.id} doubt={doubt} />}
    </LoadedScreen>
  );
}

const styles = StyleSheet.create({ photo: { aspectRatio: 4 / 3 } });
