import { useContext, useEffectEvent, useLayoutEffect, type ReactNode } from 'react';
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
import { SetFullScreenContext } from '../screen/screenInsets';

interface VideoFrameProps {
  isFullScreen: boolean;
  onExitFullScreen: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/**
 * A dark 16:9 area at the top of a Screen's body. In full screen it fills the window in landscape
 * orientation, and its children stay mounted, so that a video does not load again.
 */
export function VideoFrame({
  isFullScreen,
  onExitFullScreen,
  style,
  children,
}: VideoFrameProps): ReactNode {
  const navigation = useMainNavigation();
  const insets = useSafeAreaInsets();
  const setScreenFullScreen = useContext(SetFullScreenContext);
  const exitFullScreen = useEffectEvent(onExitFullScreen);

  useLayoutEffect(() => {
    if (!isFullScreen) {
      return undefined;
    }
    setScreenFullScreen(true);
    // On iOS, a drag on the seek bar could otherwise start the back gesture.
    navigation.setOptions({
      orientation: 'landscape',
      autoHideHomeIndicator: true,
      gestureEnabled: false,
    });
    const backSubscription = BackHandler.addEventListener('hardwareBackPress', () => {
      exitFullScreen();
      return true;
    });
    // A notification can open another screen, which needs the back button.
    const removeBlurListener = navigation.addListener('blur', () => exitFullScreen());
    return () => {
      backSubscription.remove();
      removeBlurListener();
      setScreenFullScreen(false);
      navigation.setOptions({
        orientation: 'portrait',
        autoHideHomeIndicator: false,
        gestureEnabled: true,
      });
    };
  }, [isFullScreen, navigation, setScreenFullScreen]);

  const safeAreaPadding = {
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
  };

  return (
    <ThemeProvider colorScheme="dark">
      <View
        style={[
          styles.frame,
          isFullScreen ? [styles.fullScreen, safeAreaPadding] : [styles.inline, style],
        ]}
      >
        {isFullScreen && <StatusBar hidden />}
        <View style={styles.content}>{children}</View>
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', overflow: 'hidden', backgroundColor: darkColors.background },
  inline: { aspectRatio: 16 / 9 },
  // Leaves no height for the rest of the Screen's body.
  fullScreen: { height: '100%' },
  content: { flex: 1 },
});
