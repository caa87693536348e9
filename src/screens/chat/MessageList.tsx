import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column, IconButton, LoadingRegion, Row, Skeleton, Text } from '../../components';
import { useIsOnline } from '../../hooks/useAppScope';
import { radii, spacing } from '../../theme';
import type { TimelineEntry } from './buildTimeline';
import { MessageBubble } from './MessageBubble';

/** Within this distance of the newest message, the list follows new messages. */
const FOLLOW_DISTANCE = 200;

/** Takes the height by which the keyboard lifts the Screen's footer. */
function KeyboardSpacer(): ReactNode {
  const { height } = useReanimatedKeyboardAnimation();
  const { bottom } = useSafeAreaInsets();
  const style = useAnimatedStyle(
    () => ({ height: Math.max(-height.get() - bottom, 0) }),
    [height, bottom],
  );
  return <Animated.View style={style} />;
}

export function MessageSkeleton({ count }: { count: number }): ReactNode {
  return Array.from({ length: count }, (_, index) => (
    <Row key={index} justify={index % 2 === 0 ? 'flex-start' : 'flex-end'}>
      <Skeleton width={index % 2 === 0 ? '72%' : '58%'} height={64} radius={radii.card} />
    </Row>
  ));
}

function EarlierMessagesPlaceholder(): ReactNode {
  const { t } = useTranslation();
  return useIsOnline() ? (
    <LoadingRegion>
      <MessageSkeleton count={1} />
    </LoadingRegion>
  ) : (
    <Text variant="caption" color="textSecondary" align="center">
      {t('chat.earlierOffline')}
    </Text>
  );
}

interface MessageListProps {
  /** The newest is first. */
  entries: TimelineEntry[];
  hasMore: boolean;
  loadMore: () => void;
}

export function MessageList({ entries, hasMore, loadMore }: MessageListProps): ReactNode {
  const { t } = useTranslation();
  const listRef = useRef<FlatList<TimelineEntry>>(null);
  const [isScrolledBack, setIsScrolledBack] = useState(false);
  const newestUnsentId = entries[0]?.unsentItem?.id;

  useEffect(() => {
    if (newestUnsentId !== undefined) {
      listRef.current?.scrollToOffset({ offset: 0 });
    }
  }, [newestUnsentId]);

  return (
    <>
      <Column fill>
        <FlatList
          ref={listRef}
          inverted
          data={entries}
          renderItem={({ item }) => <MessageBubble entry={item} />}
          ListFooterComponent={hasMore ? EarlierMessagesPlaceholder : null}
          onEndReached={loadMore}
          onEndReachedThreshold={0.5}
          onScroll={({ nativeEvent }) =>
            setIsScrolledBack(nativeEvent.contentOffset.y > FOLLOW_DISTANCE)
          }
          maintainVisibleContentPosition={{
            minIndexForVisible: 0,
            autoscrollToTopThreshold: FOLLOW_DISTANCE,
          }}
          keyboardShouldPersistTaps="handled"
          showsVerticalScrollIndicator={false}
          contentContainerStyle={styles.content}
        />
        {isScrolledBack && (
          <View style={styles.jumpButton}>
            <IconButton
              icon={ChevronDown}
              accessibilityLabel={t('chat.jumpToLatest')}
              onPress={() => listRef.current?.scrollToOffset({ offset: 0 })}
            />
          </View>
        )}
      </Column>
      <KeyboardSpacer />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  jumpButton: { position: 'absolute', right: spacing.lg, bottom: spacing.md },
});
