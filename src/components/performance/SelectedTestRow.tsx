import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Column, Icon, Text, Touchable } from '..';
import { createThemedStyles, radii, spacing } from '../../theme';

interface SelectedTestRowProps {
  title: string;
  details: string;
  onPress?: () => void;
}

/** The values of a chart's selected point, and the link to that test. */
export function SelectedTestRow({ title, details, onPress }: SelectedTestRowProps): ReactNode {
  const styles = useStyles();
  const content = (
    <Column gap="none" fill>
      <Text variant="label" numberOfLines={1}>
        {title}
      </Text>
      <Text variant="caption" color="textSecondary">
        {details}
      </Text>
    </Column>
  );

  if (!onPress) {
    return <Column style={styles.row}>{content}</Column>;
  }
  return (
    <Touchable accessibilityLabel={`${title}, ${details}`} onPress={onPress} style={styles.row}>
      {content}
      <Icon icon={ChevronRight} color="textSecondary" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.fill,
  },
}));
