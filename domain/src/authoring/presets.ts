import { sumValues } from '../collections';
import type { TestSection } from '../tests/types';
import type { DraftContent } from './draft';

export interface ExamPreset {
  id: 'norcet_prelims' | 'norcet_mains' | 'rrb' | 'dsssb' | 'cho';
  questionCount: number;
  durationMin: number;
  sectionCount: number;
  negativeMark: number;
}

/** The patterns that coaching sites report. They are starting points, not official notices. */
export const EXAM_PRESETS: readonly ExamPreset[] = [
  {
    id: 'norcet_prelims',
    questionCount: 100,
    durationMin: 90,
    sectionCount: 5,
    negativeMark: 1 / 3,
  },
  {
    id: 'norcet_mains',
    questionCount: 160,
    durationMin: 180,
    sectionCount: 0,
    negativeMark: 1 / 3,
  },
  { id: 'rrb', questionCount: 100, durationMin: 90, sectionCount: 0, negativeMark: 1 / 3 },
  { id: 'dsssb', questionCount: 200, durationMin: 120, sectionCount: 0, negativeMark: 1 / 4 },
  { id: 'cho', questionCount: 100, durationMin: 120, sectionCount: 0, negativeMark: 0 },
];

export function getDraftDuration({ sections, durationMin }: DraftContent): number | null {
  return sections.length > 0
    ? sumValues(sections.map(section => section.durationMin))
    : durationMin;
}

/** The first parts take the remainder. */
function getEvenShare(total: number, partCount: number, index: number): number {
  return Math.floor(total / partCount) + (index < total % partCount ? 1 : 0);
}

export function createEvenSections(totals: {
  sectionCount: number;
  questionCount: number;
  durationMin: number;
}): TestSection[] {
  return Array.from({ length: totals.sectionCount }, (_, index) => ({
    title: '',
    questionCount: getEvenShare(totals.questionCount, totals.sectionCount, index),
    durationMin: getEvenShare(totals.durationMin, totals.sectionCount, index),
  }));
}

/** Shares the draft's questions and time equally among `sectionCount` sections. Titles are kept. */
export function divideIntoSections(content: DraftContent, sectionCount: number): DraftContent {
  const durationMin = getDraftDuration(content) ?? 0;
  const questionCount =
    content.questions.length || sumValues(content.sections.map(section => section.questionCount));
  const sections = createEvenSections({ sectionCount, questionCount, durationMin }).map(
    (section, index) => ({ ...section, title: content.sections[index]?.title ?? '' }),
  );
  return { ...content, durationMin, sections };
}

export function applyPreset(content: DraftContent, preset: ExamPreset): DraftContent {
  const { durationMin, negativeMark } = preset;
  const questionCount = content.questions.length || preset.questionCount;
  return {
    ...content,
    durationMin,
    negativeMark,
    sections: createEvenSections({ ...preset, questionCount }),
  };
}

export function findMatchingPreset(content: DraftContent): ExamPreset | undefined {
  return EXAM_PRESETS.find(
    preset =>
      preset.durationMin === getDraftDuration(content) &&
      preset.negativeMark === content.negativeMark &&
      preset.sectionCount === content.sections.length,
  );
}
