import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radii } from '../theme';
import { Circle, Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

type RowContentProps = Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'tone' | 'leading'>;

interface ChoiceRowProps extends RowContentProps {
  role?: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: () => void;
}

export function ChoiceRow({ role = 'radio', isSelected, ...rowProps }: ChoiceRowProps): ReactNode {
  const styles = useStyles();
  return (
    <ListRow
      {...rowProps}
      role={role}
      aria-checked={isSelected}
      trailing={
        <View
          style={[styles.mark, role === 'radio' && styles.round, isSelected && styles.selected]}
        >
          {isSelected && <Icon icon={Check} size={16} color="onSelected" />}
        </View>
      }
    />
  );
}

interface SwitchRowProps extends RowContentProps {
  value: boolean;
  isDisabled?: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, so that its touch target is large. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  const styles = useStyles();
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      accessibilityLabel={rowProps.title}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.trackOn]}>
          <Circle size={22} color={value ? 'selectedIcon' : 'textSecondary'} />
        </View>
      }
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  mark: {
    width: 24,
    height: 24,
    borderRadius: 6,
    borderWidth: 1.5,
    borderColor: colors.textSecondary,
    alignItems: 'center',
    justifyContent: 'center',
  },
  track: {
    width: 50,
    padding: 3,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.textSecondary,
    backgroundColor: colors.fill,
  },
  trackOn: {
    alignItems: 'flex-end',
    backgroundColor: colors.selected,
    borderColor: colors.selected,
  },
  round: { borderRadius: radii.pill },
  selected: { backgroundColor: colors.selected, borderColor: colors.selected },
}));
