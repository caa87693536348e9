import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { createContext, useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../../theme';

/** The height of the enclosing Screen's footer, or 0 when it has none. */
export const FooterHeightContext = createContext(0);

/** Lets a Screen's content hide the banner, header and footer, and fill the window. */
export const SetFullScreenContext = createContext<(isFullScreen: boolean) => void>(() => undefined);

/** The distance from the bottom of the window to the floating tab bar. */
export function useTabBarOffset(): number {
  return Math.max(useSafeAreaInsets().bottom, spacing.md);
}

/** The padding that lets scrolling content end clear of the tab bar or the home indicator. */
export function useBottomPadding(): number {
  const isInTab = useContext(BottomTabBarHeightContext) !== undefined;
  const hasFooter = useContext(FooterHeightContext) > 0;
  const tabBarOffset = useTabBarOffset();

  if (hasFooter) {
    return spacing.lg;
  }
  return tabBarOffset + spacing.lg + (isInTab ? sizes.tabBar : 0);
}
