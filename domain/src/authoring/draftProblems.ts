import { sumValues } from '../collections';
import { isWholeScoreUnits } from '../tests/marks';
import { MAX_EXPLANATION_LENGTH, MAX_OPTION_COUNT, MIN_OPTION_COUNT } from '../tests/types';
import { MAX_TITLE_LENGTH } from '../validation';
import { countUtf8Bytes } from './countUtf8Bytes';
import type { DraftContent, DraftQuestion } from './draft';
import { getDraftDuration } from './presets';

export const MAX_QUESTION_TEXT_LENGTH = 2000;
export const MAX_OPTION_LENGTH = 500;
export const MAX_SUBJECT_LENGTH = 60;
export const MAX_SECTION_TITLE_LENGTH = 60;
export const MAX_QUESTION_MARKS = 100;
export const MAX_TEST_DURATION_MIN = 360;
/** Firestore's limit is 1 MiB. The rest is for the statistics that ranking adds to the key. */
export const MAX_DRAFT_BYTES = 900_000;

export type QuestionProblemCode =
  | 'text_missing'
  | 'text_too_long'
  | 'too_few_options'
  | 'too_many_options'
  | 'option_empty'
  | 'option_too_long'
  | 'options_identical'
  | 'key_missing'
  | 'marks_invalid'
  | 'subject_too_long'
  | 'explanation_too_long';

export type SettingsProblemCode =
  | 'title_missing'
  | 'title_too_long'
  | 'batch_missing'
  | 'closing_time_passed'
  | 'closes_before_opening'
  | 'duration_invalid'
  | 'penalty_invalid'
  | 'section_invalid'
  | 'section_total_mismatch';

export type PaperProblemCode = 'questions_missing' | 'paper_too_large';

export type DraftProblem =
  | { scope: 'settings'; code: SettingsProblemCode }
  | { scope: 'paper'; code: PaperProblemCode }
  | { scope: 'question'; code: QuestionProblemCode; questionIndex: number };

function listFailedChecks<Code extends string>(hasFailed: Record<Code, boolean>): Code[] {
  return (Object.keys(hasFailed) as Code[]).filter(code => hasFailed[code]);
}

function isPositiveInteger(value: number): boolean {
  return Number.isInteger(value) && value > 0;
}

function isValidPenalty(value: number | null): boolean {
  return value !== null && value >= 0 && value <= MAX_QUESTION_MARKS && isWholeScoreUnits(value);
}

export function isValidQuestionMarks(value: number | null): value is number {
  return isValidPenalty(value) && value !== 0;
}

export function listQuestionProblems(question: DraftQuestion): QuestionProblemCode[] {
  const options = question.options.map(option => option.trim());
  const filledOptions = options.filter(Boolean);
  return listFailedChecks<QuestionProblemCode>({
    text_missing: question.text.trim() === '',
    text_too_long: question.text.length > MAX_QUESTION_TEXT_LENGTH,
    too_few_options: options.length < MIN_OPTION_COUNT,
    too_many_options: options.length > MAX_OPTION_COUNT,
    option_empty: filledOptions.length < options.length,
    option_too_long: options.some(option => option.length > MAX_OPTION_LENGTH),
    options_identical: new Set(filledOptions).size < filledOptions.length,
    key_missing: options[question.correctIndex ?? -1] === undefined,
    marks_invalid: !isValidQuestionMarks(question.marks),
    subject_too_long: question.subject.length > MAX_SUBJECT_LENGTH,
    explanation_too_long: question.explanation.length > MAX_EXPLANATION_LENGTH,
  });
}

export function listSettingsProblems(
  content: DraftContent,
  currentTime: number,
): SettingsProblemCode[] {
  const { title, opensAt, closesAt, sections, questions } = content;
  const durationMin = getDraftDuration(content) ?? 0;
  const sectionTotal = sumValues(sections.map(section => section.questionCount));
  return listFailedChecks<SettingsProblemCode>({
    title_missing: title.trim() === '',
    title_too_long: title.length > MAX_TITLE_LENGTH,
    batch_missing: content.batchId === null,
    closing_time_passed: closesAt <= currentTime,
    closes_before_opening: opensAt !== null && closesAt <= opensAt,
    duration_invalid: !isPositiveInteger(durationMin) || durationMin > MAX_TEST_DURATION_MIN,
    penalty_invalid: !isValidPenalty(content.negativeMark),
    section_invalid: sections.some(
      section =>
        !isPositiveInteger(section.questionCount) ||
        !isPositiveInteger(section.durationMin) ||
        section.title.length > MAX_SECTION_TITLE_LENGTH,
    ),
    section_total_mismatch:
      sections.length > 0 && questions.length > 0 && sectionTotal !== questions.length,
  });
}

/** JSON is slightly larger than Firestore's own encoding of the same fields. */
export function isDraftTooLarge(content: DraftContent): boolean {
  return countUtf8Bytes(JSON.stringify(content)) > MAX_DRAFT_BYTES;
}

/** Lists everything that prevents publication. The editor and `publishTest` both call it. */
export function listDraftProblems(content: DraftContent, currentTime: number): DraftProblem[] {
  const paperCodes = listFailedChecks<PaperProblemCode>({
    questions_missing: content.questions.length === 0,
    paper_too_large: isDraftTooLarge(content),
  });
  return [
    ...listSettingsProblems(content, currentTime).map(code => ({
      scope: 'settings' as const,
      code,
    })),
    ...paperCodes.map(code => ({ scope: 'paper' as const, code })),
    ...content.questions.flatMap((question, questionIndex) =>
      listQuestionProblems(question).map(code => ({
        scope: 'question' as const,
        code,
        questionIndex,
      })),
    ),
  ];
}
