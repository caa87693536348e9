import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { Switch, View } from 'react-native';
import { brandColors, createThemedStyles, radii, useTheme } from '../theme';
import { Icon } from './Icon';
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

export function SwitchRow({ value, isDisabled, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      action={
        <Switch
          aria-label={rowProps.title}
          value={value}
          disabled={isDisabled}
          onValueChange={onChange}
          hitSlop={12}
          thumbColor={brandColors.white}
          trackColor={{ false: colors.textSecondary, true: colors.success }}
        />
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
  round: { borderRadius: radii.pill },
  selected: { backgroundColor: colors.selected, borderColor: colors.selected },
}));
