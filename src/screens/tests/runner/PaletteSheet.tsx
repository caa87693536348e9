import { getPaletteState, PALETTE_STATES, type Question } from '@lamplight/domain';
import Lock from 'lucide-react-native/icons/lock';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { Button, IconLabel, Sheet } from '../../../components';
import { Countdown } from '../common/Countdown';
import {
  PALETTE_APPEARANCES,
  PaletteGrid,
  PaletteLegend,
  type PaletteGridProps,
} from '../common/Palette';
import type { RunnerProps } from './RunnerHeader';

interface SectionPaletteProps extends RunnerProps {
  sectionQuestions: Question[];
  onSelect: (questionIndex: number) => void;
}

function SectionPalette({
  attempt,
  section,
  sectionQuestions,
  onSelect,
  scrollRef,
}: SectionPaletteProps & Pick<PaletteGridProps, 'scrollRef'>): ReactNode {
  const { t } = useTranslation();
  const states = sectionQuestions.map(({ id }) => getPaletteState(attempt.responses, id));

  return (
    <>
      <PaletteLegend
        entries={PALETTE_STATES.map(state => ({
          appearance: PALETTE_APPEARANCES[state],
          label: t(`tests.palette.counts.${state}`, {
            total: states.filter(questionState => questionState === state).length,
          }),
        }))}
      />
      <PaletteGrid
        entries={states.map((state, offset) => ({
          appearance: PALETTE_APPEARANCES[state],
          label: t('tests.palette.cell', {
            questionNumber: section.startIndex + offset + 1,
            state: t(`tests.palette.states.${state}`),
          }),
        }))}
        startIndex={section.startIndex}
        currentIndex={attempt.questionIndex}
        onSelect={onSelect}
        scrollRef={scrollRef}
      />
      {section.endIndex < attempt.questionCount && (
        <IconLabel
          icon={Lock}
          label={t('tests.section.nextLocked', { sectionNumber: section.index + 2 })}
        />
      )}
    </>
  );
}

interface PaletteSheetProps extends SectionPaletteProps {
  isVisible: boolean;
  onClose: () => void;
  onSubmit: () => void;
}

export function PaletteSheet({
  isVisible,
  onClose,
  onSubmit,
  ...paletteProps
}: PaletteSheetProps): ReactNode {
  const { t } = useTranslation();
  const scrollRef = useRef<ScrollView>(null);
  const { attempt, section } = paletteProps;
  const sectionCount = attempt.sections.length;

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      scrollRef={scrollRef}
      title={
        sectionCount > 1
          ? t('tests.section.position', { sectionNumber: section.index + 1, sectionCount })
          : t('tests.palette.title')
      }
      accessory={<Countdown endsAt={section.endsAt} />}
      footer={<Button label={t('tests.submit.action')} variant="strong" fill onPress={onSubmit} />}
    >
      <SectionPalette {...paletteProps} scrollRef={scrollRef} />
    </Sheet>
  );
}
