import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import {
  BackHandler,
  Keyboard,
  Pressable,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { MOTION_DURATION_MS, useTheme } from '../../theme';
import { Portal } from './Portal';

const SLIDE_DISTANCE = 32;

interface OverlayProps {
  isVisible: boolean;
  onClose: () => void;
  accessibilityLabel: string;
  position: 'center' | 'flex-end';
  panelStyle: StyleProp<ViewStyle>;
  children: ReactNode;
}

function OverlayContent({
  isVisible,
  onClose,
  accessibilityLabel,
  position,
  panelStyle,
  children,
}: OverlayProps): ReactNode {
  const { colors } = useTheme();
  const progress = useSharedValue(0);
  const closeOverlay = useEffectEvent(onClose);

  useEffect(() => {
    progress.set(withTiming(isVisible ? 1 : 0, { duration: MOTION_DURATION_MS }));
    if (!isVisible) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      closeOverlay();
      return true;
    });
    return () => subscription.remove();
  }, [isVisible, progress]);

  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }), [progress]);
  const slideStyle = useAnimatedStyle(
    () => ({ transform: [{ translateY: (1 - progress.get()) * SLIDE_DISTANCE }] }),
    [progress],
  );

  return (
    <Animated.View
      aria-hidden={!isVisible}
      style={[
        StyleSheet.absoluteFill,
        isVisible ? styles.open : styles.closing,
        { backgroundColor: colors.scrim },
        fadeStyle,
      ]}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.container, { justifyContent: position }]}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={() => onClose()}
          style={StyleSheet.absoluteFill}
        />
        <Animated.View
          role="dialog"
          aria-modal
          aria-label={accessibilityLabel}
          onAccessibilityEscape={onClose}
          style={[panelStyle, slideStyle]}
        >
          {children}
        </Animated.View>
      </KeyboardAvoidingView>
    </Animated.View>
  );
}

/** A panel over a scrim. Android's back button and a tap on the scrim call `onClose`. */
export function Overlay(props: OverlayProps): ReactNode {
  const { isVisible } = props;
  const [isMounted, setIsMounted] = useState(false);

  useEffect(() => {
    if (isVisible) {
      Keyboard.dismiss();
      setIsMounted(true);
      return undefined;
    }
    const timeoutId = setTimeout(() => setIsMounted(false), MOTION_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [isVisible]);

  return (
    isMounted && (
      <Portal isBlocking={isVisible}>
        <OverlayContent {...props} />
      </Portal>
    )
  );
}

const styles = StyleSheet.create({
  open: { pointerEvents: 'auto' },
  closing: { pointerEvents: 'none' },
  container: { flex: 1, alignItems: 'center' },
});
