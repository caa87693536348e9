import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { createContext, useContext, type ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, spacing, type ColorName, type Tone } from '../theme';
import { Card } from './Card';
import { Icon, IconCircle, type IconType } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const IsInRowGroupContext = createContext(false);

/** A card of ListRows with dividers. The rows can come from nested components. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <Card style={styles.group}>
      <View style={styles.groupContent}>
        <IsInRowGroupContext value>{children}</IsInRowGroupContext>
      </View>
    </Card>
  );
}

/** A divided row inside a RowGroup, and a card of its own elsewhere. */
export function RowContainer({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const isInGroup = useContext(IsInRowGroupContext);
  return isInGroup ? (
    <Row gap="md" style={styles.groupedRow}>
      {children}
    </Row>
  ) : (
    <Card style={styles.standaloneRow}>{children}</Card>
  );
}

export interface ListRowProps extends Pick<TouchableProps, 'role' | 'aria-checked'> {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  subtitleColor?: ColorName;
  icon?: IconType;
  tone?: Tone;
  /** Replaces the icon, for example with an Avatar. */
  leading?: ReactNode;
  /** Non-interactive content at the end. A pressable row defaults to a chevron. */
  trailing?: ReactNode;
  /** A control at the end, outside the row's own touch target. */
  action?: ReactNode;
  onPress?: () => void;
  isDisabled?: boolean;
  accessibilityLabel?: string;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  subtitleColor = 'textSecondary',
  icon,
  tone,
  leading,
  trailing,
  action,
  onPress,
  isDisabled,
  accessibilityLabel = subtitle ? `${title}, ${subtitle}` : title,
  ...roleProps
}: ListRowProps): ReactNode {
  const styles = useStyles();
  const hasChevron = onPress !== undefined && trailing === undefined && !action;

  const content = (
    <>
      {leading ?? (icon && <IconCircle icon={icon} tone={tone} />)}
      <Column gap="none" fill>
        <Text variant="label" color={titleColor} numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color={subtitleColor}>
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {trailing}
      {hasChevron && <Icon icon={ChevronRight} color="textSecondary" />}
    </>
  );

  return (
    <RowContainer>
      {onPress ? (
        <Touchable
          {...roleProps}
          accessibilityLabel={accessibilityLabel}
          disabled={isDisabled}
          onPress={() => onPress()}
          style={styles.content}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {action}
    </RowContainer>
  );
}

const useStyles = createThemedStyles(colors => ({
  group: { paddingVertical: 0, overflow: 'hidden' },
  // Every row has a top border. The negative margin moves the first one out of the clipped card.
  groupContent: { marginTop: -1 },
  groupedRow: { borderTopWidth: 1, borderTopColor: colors.border },
  standaloneRow: { flexDirection: 'row', alignItems: 'center', paddingVertical: 0 },
  content: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
}));
