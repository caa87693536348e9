import { useLayoutEffect, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { MOTION_DURATION_MS, spacing } from '../../theme';

const ACTIVATION_DISTANCE = 20;
const SWIPE_DISTANCE = 64;
const DRAG_RATIO = 0.35;

interface QuestionPageProps {
  /** Each question starts scrolled to the top. */
  questionKey: string;
  /** Called with 1 for the next question and −1 for the previous one. */
  onSwipe: (offset: 1 | -1) => void;
  children: ReactNode;
}

/** A Screen's scrolling body that a horizontal swipe turns to another question. */
export function QuestionPage({ questionKey, onSwipe, children }: QuestionPageProps): ReactNode {
  const navigation = useMainNavigation();
  // From iOS 26, a swipe to the right anywhere on a screen goes back by default.
  useLayoutEffect(() => navigation.setOptions({ fullScreenGestureEnabled: false }), [navigation]);

  const translateX = useSharedValue(0);
  const panGesture = usePanGesture({
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onUpdate: event => {
      'worklet';
      translateX.set(event.translationX * DRAG_RATIO);
    },
    onDeactivate: ({ translationX, canceled }) => {
      'worklet';
      translateX.set(withTiming(0, { duration: MOTION_DURATION_MS }));
      if (!canceled && Math.abs(translationX) >= SWIPE_DISTANCE) {
        scheduleOnRN(onSwipe, translationX < 0 ? 1 : -1);
      }
    },
  });
  const dragStyle = useAnimatedStyle(
    () => ({ transform: [{ translateX: translateX.get() }] }),
    [translateX],
  );

  return (
    <GestureDetector gesture={panGesture} touchAction="pan-y">
      <Animated.View style={[styles.page, dragStyle]}>
        <ScrollView key={questionKey} contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
});
