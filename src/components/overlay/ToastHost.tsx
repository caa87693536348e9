import { SECOND_MS } from '@lamplight/domain';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { hideToast, useToastStore } from '../../store/toastStore';
import { createThemedStyles, radii, shadows, sizes, spacing } from '../../theme';
import { Icon } from '../Icon';
import { Row } from '../Layout';
import { useTabBarOffset } from '../screen/screenInsets';
import { Text } from '../Text';

const TOAST_STYLES = {
  success: { icon: CircleCheck, color: 'onFeatureSuccess', durationMs: 3 * SECOND_MS },
  error: { icon: CircleAlert, color: 'onFeatureError', durationMs: 6 * SECOND_MS },
} as const;

/** Shows the message that `showToast` requests, above the tab bar, a footer or the keyboard. */
export function ToastHost(): ReactNode {
  const styles = useStyles();
  const bottom = useTabBarOffset() + sizes.tabBar + spacing.lg;
  const toast = useToastStore(state => state.toast);

  useEffect(() => {
    if (toast === null) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeoutId = setTimeout(hideToast, TOAST_STYLES[toast.tone].durationMs);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  if (toast === null) {
    return null;
  }
  const { icon, color } = TOAST_STYLES[toast.tone];
  return (
    <View style={[styles.container, { bottom }]}>
      <KeyboardStickyView>
        <Row gap="md" role="status" style={styles.toast}>
          <Icon icon={icon} color={color} />
          <Text variant="bodySmall" weight="medium" color="onFeature" fill>
            {toast.message}
          </Text>
        </Row>
      </KeyboardStickyView>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: { position: 'absolute', left: spacing.lg, right: spacing.lg, pointerEvents: 'none' },
  toast: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.feature,
    boxShadow: shadows.floating,
  },
}));
