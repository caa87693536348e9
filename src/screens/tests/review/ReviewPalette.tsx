import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { Sheet } from '../../../components';
import {
  PALETTE_APPEARANCES,
  PaletteGrid,
  PaletteLegend,
  type PaletteAppearance,
} from '../common/Palette';
import type { ReviewItem, ReviewState } from './reviewItems';

const APPEARANCES: Record<ReviewState, PaletteAppearance> = {
  correct: PALETTE_APPEARANCES.answered,
  answered: { background: 'selected', foreground: 'onSelected' },
  wrong: PALETTE_APPEARANCES.notAnswered,
  skipped: PALETTE_APPEARANCES.notVisited,
  bonus: { background: 'info', foreground: 'onTone', isRound: true },
};

interface ReviewPaletteProps {
  items: ReviewItem[];
  currentIndex: number;
  isVisible: boolean;
  onClose: () => void;
  onSelect: (questionIndex: number) => void;
}

export function ReviewPalette({
  items,
  currentIndex,
  isVisible,
  onClose,
  onSelect,
}: ReviewPaletteProps): ReactNode {
  const { t } = useTranslation();
  const scrollRef = useRef<ScrollView>(null);
  const stateCounts = (Object.keys(APPEARANCES) as ReviewState[])
    .map(state => ({ state, total: items.filter(item => item.state === state).length }))
    .filter(({ total }) => total > 0);

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('tests.palette.title')}
      scrollRef={scrollRef}
    >
      <PaletteLegend
        entries={stateCounts.map(({ state, total }) => ({
          appearance: APPEARANCES[state],
          label: t(`tests.outcomeCounts.${state}`, { total }),
        }))}
      />
      <PaletteGrid
        entries={items.map(({ questionIndex, state }) => ({
          appearance: APPEARANCES[state],
          label: t('tests.palette.cell', {
            questionNumber: questionIndex + 1,
            state: t(`tests.review.states.${state}`),
          }),
        }))}
        startIndex={0}
        currentIndex={currentIndex}
        onSelect={questionIndex => {
          onSelect(questionIndex);
          onClose();
        }}
        scrollRef={scrollRef}
      />
    </Sheet>
  );
}
