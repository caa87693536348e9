import { z } from 'zod';
import { MAX_OPTION_COUNT, MAX_QUESTION_COUNT } from '../tests/types';
import { DAY_MS, getIndiaDayStart, HOUR_MS } from '../time';
import { documentIdSchema, epochMsSchema } from '../validation';

export const MAX_SECTION_COUNT = 10;

const DEFAULT_OPTION_COUNT = 4;
const DEFAULT_DURATION_MIN = 30;
const DEFAULT_CLOSING_HOUR = 21;

// These schemas describe a draft's shape. A draft can be incomplete: `listDraftProblems` decides
// whether it can be published. A null number is a field that is blank or unreadable.

const draftQuestionSchema = z.object({
  /** Identifies the question in the editor. Publishing assigns a shorter ID. */
  id: z.string().max(40),
  text: z.string(),
  imageUrl: z.string().max(2000).nullable(),
  options: z.array(z.string()).max(MAX_OPTION_COUNT),
  correctIndex: z.number().int().nullable(),
  marks: z.number().nullable(),
  subject: z.string(),
  explanation: z.string(),
});

export const draftContentSchema = z.object({
  title: z.string(),
  batchId: documentIdSchema.nullable(),
  /** Null opens the test when it is published. */
  opensAt: epochMsSchema.nullable(),
  closesAt: epochMsSchema,
  /** Ignored while there are sections, whose durations add up to the test's. */
  durationMin: z.number().nullable(),
  negativeMark: z.number().nullable(),
  reviewPolicy: z.enum(['after_close', 'after_submit']),
  sections: z
    .array(z.object({ title: z.string(), questionCount: z.number(), durationMin: z.number() }))
    .max(MAX_SECTION_COUNT),
  questions: z.array(draftQuestionSchema).max(MAX_QUESTION_COUNT),
});

export type DraftQuestion = z.infer<typeof draftQuestionSchema>;
export type DraftContent = z.infer<typeof draftContentSchema>;

/** `testDrafts/{id}`. The published test keeps the ID. */
export interface TestDraft {
  id: string;
  authorId: string;
  content: DraftContent;
  /** Starts at 1. A save that is not based on the stored revision is refused. */
  revision: number;
  /** Shared by the saves of one run of edits, so that a save whose reply was lost can be resent. */
  editId: string;
  updatedAt: number;
}

/** 9 pm on the day after `time`. */
export function getDefaultClosesAt(time: number): number {
  return getIndiaDayStart(time) + DAY_MS + DEFAULT_CLOSING_HOUR * HOUR_MS;
}

export function createDraftContent(batchId: string | null, currentTime: number): DraftContent {
  return {
    title: '',
    batchId,
    opensAt: null,
    closesAt: getDefaultClosesAt(currentTime),
    durationMin: DEFAULT_DURATION_MIN,
    negativeMark: 0,
    reviewPolicy: 'after_close',
    sections: [],
    questions: [],
  };
}

/** The office can take a teacher off a batch while a draft still names it. */
export function clearUnknownBatch(
  content: DraftContent,
  batchIds: readonly string[],
): DraftContent {
  return batchIds.some(id => id === content.batchId) ? content : { ...content, batchId: null };
}

/** Takes the subject, the marks and the number of options from `previousQuestion`. */
export function createDraftQuestion(id: string, previousQuestion?: DraftQuestion): DraftQuestion {
  return {
    id,
    text: '',
    imageUrl: null,
    options: Array<string>(previousQuestion?.options.length ?? DEFAULT_OPTION_COUNT).fill(''),
    correctIndex: null,
    marks: previousQuestion?.marks ?? 1,
    subject: previousQuestion?.subject ?? '',
    explanation: '',
  };
}

export function isBlankQuestion({ text, imageUrl, options, explanation }: DraftQuestion): boolean {
  return imageUrl === null && [text, explanation, ...options].every(value => value.trim() === '');
}
