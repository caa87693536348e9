import { useEffect, useEffectEvent, type ReactNode } from 'react';
import {
  BackHandler,
  StatusBar,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { darkColors, ThemeProvider } from '../../theme';
import { Portal } from '../overlay/Portal';

interface VideoFrameProps {
  isFullScreen: boolean;
  onExitFullScreen: () => void;
  style?: StyleProp<ViewStyle>;
  /** Mounted again on each change of `isFullScreen`, so the caller keeps their state. */
  children: ReactNode;
}

/** A dark 16:9 area whose content can cover the window in landscape orientation. */
export function VideoFrame({
  isFullScreen,
  onExitFullScreen,
  style,
  children,
}: VideoFrameProps): ReactNode {
  const navigation = useMainNavigation();
  const insets = useSafeAreaInsets();
  const exitFullScreen = useEffectEvent(onExitFullScreen);

  useEffect(() => {
    if (!isFullScreen) {
      return undefined;
    }
    navigation.setOptions({ orientation: 'landscape', autoHideHomeIndicator: true });
    const backSubscription = BackHandler.addEventListener('hardwareBackPress', () => {
      exitFullScreen();
      return true;
    });
    // A notification can open another screen, which the portal would cover.
    const removeBlurListener = navigation.addListener('blur', () => exitFullScreen());
    return () => {
      backSubscription.remove();
      removeBlurListener();
      navigation.setOptions({ orientation: 'portrait', autoHideHomeIndicator: false });
    };
  }, [isFullScreen, navigation]);

  const safeAreaPadding = {
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
  };
  const content = <View style={styles.content}>{children}</View>;

  return (
    <ThemeProvider colorScheme="dark">
      <View style={[styles.background, styles.inline, style]}>{!isFullScreen && content}</View>
      {isFullScreen && (
        <Portal isBlocking>
          <View style={[StyleSheet.absoluteFill, styles.background, safeAreaPadding]}>
            <StatusBar hidden />
            {content}
          </View>
        </Portal>
      )}
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  background: { backgroundColor: darkColors.background },
  inline: { width: '100%', aspectRatio: 16 / 9, overflow: 'hidden' },
  content: { flex: 1 },
});
