import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import House from 'lucide-react-native/icons/house';
import Inbox from 'lucide-react-native/icons/inbox';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import ReceiptIndianRupee from 'lucide-react-native/icons/receipt-indian-rupee';
import Users from 'lucide-react-native/icons/users';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Circle, Icon, Text, Touchable, useTabBarOffset, type IconType } from '../components';
import { createThemedStyles, radii, shadows, sizes, spacing } from '../theme';
import type { TabName } from './types';

const TAB_ICONS: Record<TabName, IconType> = {
  Home: House,
  Classes: Video,
  Tests: ClipboardList,
  Doubts: MessageCircleQuestionMark,
  Inbox,
  Chat: MessageCircle,
  Fees: ReceiptIndianRupee,
  Batches: GraduationCap,
  People: Users,
  More: LayoutGrid,
};

export function FloatingTabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const bottom = useTabBarOffset();

  return (
    <View style={[styles.container, { paddingBottom: bottom }]}>
      <View style={styles.backdrop} />
      <View role="tablist" style={styles.bar}>
        {state.routes.map((route, index) => {
          const name = route.name as TabName;
          const label = t(`common.tabs.${name}`);
          const isActive = index === state.index;
          return (
            <Touchable
              key={route.key}
              role="tab"
              accessibilityLabel={label}
              aria-selected={isActive}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              {isActive ? (
                <Circle size={54} color="selected">
                  <Icon icon={TAB_ICONS[name]} size={24} color="selectedIcon" />
                </Circle>
              ) : (
                <>
                  <Icon icon={TAB_ICONS[name]} size={22} color="textSecondary" />
                  <Text
                    variant="caption"
                    weight="medium"
                    color="textSecondary"
                    numberOfLines={1}
                    maxFontSizeMultiplier={1.1}
                  >
                    {label}
                  </Text>
                </>
              )}
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingHorizontal: spacing.lg,
    alignItems: 'center',
  },
  // Hides scrolling content between the bar and the bottom of the window.
  backdrop: {
    position: 'absolute',
    top: sizes.tabBar / 2,
    left: 0,
    right: 0,
    bottom: 0,
    backgroundColor: colors.background,
  },
  bar: {
    width: '100%',
    maxWidth: sizes.maxContentWidth - 2 * spacing.lg,
    height: sizes.tabBar,
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.feature,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
}));
