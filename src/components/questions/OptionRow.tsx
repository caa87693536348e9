import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, useTheme, type ColorName } from '../../theme';
import { Circle, Icon, type IconType } from '../Icon';
import { Column } from '../Layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { getOptionLetter } from './optionLetters';

export type OptionState = 'default' | 'selected' | 'correct' | 'wrong';

interface OptionAppearance {
  background: ColorName;
  border: ColorName;
  marker: ColorName;
  onMarker: ColorName;
  note: ColorName;
  /** Replaces the letter. */
  icon?: IconType;
}

const APPEARANCES: Record<OptionState, OptionAppearance> = {
  default: {
    background: 'card',
    border: 'border',
    marker: 'fill',
    onMarker: 'text',
    note: 'textSecondary',
  },
  selected: {
    background: 'accentTint',
    border: 'selected',
    marker: 'selected',
    onMarker: 'onSelected',
    note: 'accent',
  },
  correct: {
    background: 'successTint',
    border: 'success',
    marker: 'success',
    onMarker: 'onTone',
    note: 'success',
    icon: Check,
  },
  wrong: {
    background: 'errorTint',
    border: 'error',
    marker: 'error',
    onMarker: 'onTone',
    note: 'error',
    icon: X,
  },
};

interface OptionRowProps {
  optionIndex: number;
  text: string;
  state?: OptionState;
  /** A line under the text, such as "Your answer". */
  note?: string;
  /** The share of the batch that chose this option, from 0 to 100. */
  sharePercentage?: number;
  /** Makes the row a control. */
  onPress?: () => void;
  role?: 'radio' | 'checkbox';
}

export function OptionRow({
  optionIndex,
  text,
  state = 'default',
  note,
  sharePercentage,
  onPress,
  role = 'radio',
}: OptionRowProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const appearance = APPEARANCES[state];
  const letter = getOptionLetter(optionIndex);
  const percentage = sharePercentage === undefined ? null : Math.round(sharePercentage);

  const accessibilityLabel = [
    `${letter}. ${text}`,
    (state === 'correct' || state === 'wrong') && t(`tests.question.optionStates.${state}`),
    note,
    percentage !== null && t('tests.question.share', { percentage }),
  ]
    .filter(Boolean)
    .join(', ');
  const rowStyle = [
    styles.row,
    { backgroundColor: colors[appearance.background], borderColor: colors[appearance.border] },
  ];
  const content = (
    <>
      <Circle size={32} color={appearance.marker}>
        {appearance.icon ? (
          <Icon icon={appearance.icon} size={18} color={appearance.onMarker} />
        ) : (
          <Text variant="label" color={appearance.onMarker} maxFontSizeMultiplier={1.2}>
            {letter}
          </Text>
        )}
      </Circle>
      <Column gap="none" fill>
        <Text weight={state === 'selected' ? 'semibold' : 'regular'}>{text}</Text>
        {note ? (
          <Text variant="caption" weight="semibold" color={appearance.note}>
            {note}
          </Text>
        ) : null}
      </Column>
      {percentage !== null && (
        <Text variant="caption" weight="semibold" color="textSecondary">
          {percentage}%
        </Text>
      )}
    </>
  );

  if (onPress === undefined) {
    return (
      <View accessible role="group" aria-label={accessibilityLabel} style={rowStyle}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      role={role}
      aria-checked={state !== 'default'}
      accessibilityLabel={accessibilityLabel}
      onPress={() => onPress()}
      style={rowStyle}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1,
  },
});
