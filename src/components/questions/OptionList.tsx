import type { ReactNode } from 'react';
import { Column } from '../Layout';
import { OptionRow, type OptionState } from './OptionRow';

interface OptionListProps {
  options: readonly string[];
  selectedIndex?: number | null;
  /** Shown under the selected option, such as "Your answer". */
  selectedNote?: string;
  /** Makes the options selectable. */
  onSelect?: (optionIndex: number) => void;
  /** Reveals the key: these options show as correct, and any other selected option as wrong. */
  correctIndexes?: readonly number[];
  /** The share of the batch that chose each option, from 0 to 100. */
  sharePercentages?: readonly number[];
}

export function OptionList({
  options,
  selectedIndex,
  selectedNote,
  onSelect,
  correctIndexes,
  sharePercentages,
}: OptionListProps): ReactNode {
  function getOptionState(optionIndex: number): OptionState {
    if (correctIndexes?.includes(optionIndex)) {
      return 'correct';
    }
    if (optionIndex !== selectedIndex) {
      return 'default';
    }
    return correctIndexes ? 'wrong' : 'selected';
  }

  return (
    <Column gap="sm" role={onSelect && 'radiogroup'}>
      {options.map((text, optionIndex) => (
        <OptionRow
          key={optionIndex}
          optionIndex={optionIndex}
          text={text}
          state={getOptionState(optionIndex)}
          note={optionIndex === selectedIndex ? selectedNote : undefined}
          sharePercentage={sharePercentages?.[optionIndex]}
          onPress={onSelect && (() => onSelect(optionIndex))}
        />
      ))}
    </Column>
  );
}
