import { useIsFocused } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, radii, sizes, spacing } from '../../theme';
import { IconButton } from '../IconButton';
import { Row } from '../Layout';
import { ListRow, RowGroup, type ListRowProps } from '../ListRow';
import { Text } from '../Text';
import { Overlay } from './Overlay';

interface SheetProps {
  isVisible: boolean;
  onClose: () => void;
  title: string;
  /** Shown beside the title. */
  accessory?: ReactNode;
  /** A row of actions under the scrolling content. */
  footer?: ReactNode;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

export function Sheet({
  isVisible,
  onClose,
  title,
  accessory,
  footer,
  scrollRef,
  children,
}: SheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();

  return (
    <Overlay
      isVisible={isVisible && isFocused}
      onClose={onClose}
      accessibilityLabel={title}
      position="flex-end"
      panelStyle={[
        styles.sheet,
        { marginTop: insets.top + spacing.xl, paddingBottom: insets.bottom + spacing.md },
      ]}
    >
      <View style={styles.handle} />
      <Row style={styles.header}>
        <Text variant="heading" role="heading" numberOfLines={2} fill>
          {title}
        </Text>
        {accessory}
        <IconButton
          icon={X}
          shape="plain"
          accessibilityLabel={t('common.close')}
          onPress={onClose}
        />
      </Row>
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      {footer && <Row style={styles.footer}>{footer}</Row>}
    </Overlay>
  );
}

export type SheetAction = Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'tone'> & {
  onPress: () => void;
};

interface ActionSheetProps extends Pick<SheetProps, 'isVisible' | 'onClose' | 'title'> {
  actions: SheetAction[];
}

/** A menu. It closes before it calls the chosen action. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactNode {
  return (
    <Sheet {...sheetProps}>
      <RowGroup>
        {actions.map(action => (
          <ListRow
            key={action.title}
            {...action}
            trailing={null}
            onPress={() => {
              sheetProps.onClose();
              action.onPress();
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}

const useStyles = createThemedStyles(colors => ({
  sheet: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  header: { paddingLeft: spacing.lg, paddingRight: spacing.xs, paddingVertical: spacing.xs },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
}));
