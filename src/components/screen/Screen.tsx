import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StatusBar, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, sizes, spacing, useTheme } from '../../theme';
import { Row } from '../Layout';
import { HeaderGradient } from './HeaderGradient';
import { OfflineBanner } from './OfflineBanner';
import { FooterHeightContext, SetFullScreenContext } from './screenInsets';

interface ScreenProps {
  /** A ScreenHeader or TabHeader, and any filters that stay fixed under it. */
  header?: ReactNode;
  /** A row of actions that stays above the keyboard and the home indicator. */
  footer?: ReactNode;
  hasGradient?: boolean;
  offlineMessage?: string;
  children: ReactNode;
}

/** The frame of every screen. Its child is usually a ScrollContent or an ItemList. */
export function Screen({
  header,
  footer,
  hasGradient = true,
  offlineMessage,
  children,
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const { colorScheme } = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const [footerHeight, setFooterHeight] = useState(0);
  const [isFullScreen, setIsFullScreen] = useState(false);

  return (
    <View
      style={[
        styles.screen,
        !isFullScreen && {
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      {isFocused && (
        <StatusBar barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'} />
      )}
      {hasGradient && <HeaderGradient />}
      {!isFullScreen && <OfflineBanner message={offlineMessage} />}
      {header && !isFullScreen && <View style={[styles.column, styles.header]}>{header}</View>}
      <View style={[!isFullScreen && styles.column, styles.body]}>
        <SetFullScreenContext value={setIsFullScreen}>
          <FooterHeightContext value={footer ? footerHeight : 0}>{children}</FooterHeightContext>
        </SetFullScreenContext>
      </View>
      {footer && !isFullScreen && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}
          >
            <Row style={[styles.column, styles.footerContent]}>{footer}</Row>
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  column: { width: '100%', maxWidth: sizes.maxContentWidth, alignSelf: 'center' },
  header: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  body: { flex: 1 },
  footer: {
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  footerContent: { paddingHorizontal: spacing.lg },
}));
