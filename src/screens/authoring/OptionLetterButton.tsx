import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Circle, Text, Touchable } from '../../components';
import { getOptionLetter } from '../../components/questions';
import { sizes } from '../../theme';

interface OptionLetterButtonProps {
  optionIndex: number;
  isCorrect: boolean;
  accessibilityLabel: string;
  onPress: () => void;
}

/** Marks an option as the key. */
export function OptionLetterButton({
  optionIndex,
  isCorrect,
  accessibilityLabel,
  onPress,
}: OptionLetterButtonProps): ReactNode {
  return (
    <Touchable
      role="radio"
      aria-checked={isCorrect}
      accessibilityLabel={accessibilityLabel}
      onPress={onPress}
      style={styles.button}
    >
      <Circle size={36} color={isCorrect ? 'success' : 'fill'}>
        <Text variant="label" color={isCorrect ? 'onTone' : 'text'} maxFontSizeMultiplier={1.2}>
          {getOptionLetter(optionIndex)}
        </Text>
      </Circle>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
