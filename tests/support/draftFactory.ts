import {
  createDraftContent,
  type DraftContent,
  type DraftQuestion,
  type TestDraft,
} from '@lamplight/domain';

/** The key of question `index` is option `index % 4`. */
export function buildDraftQuestion(
  index: number,
  fields: Partial<DraftQuestion> = {},
): DraftQuestion {
  return {
    id: `draft-question-${index}`,
    text: `Question text ${index + 1}`,
    imageUrl: null,
    options: ['Alpha', 'Bravo', 'Charlie', 'Delta'],
    correctIndex: index % 4,
    marks: 1,
    subject: '',
    explanation: '',
    ...fields,
  };
}

export function buildDraftQuestions(questionCount: number): DraftQuestion[] {
  return Array.from({ length: questionCount }, (_, index) => buildDraftQuestion(index));
}

/** Returns content that can be published. */
export function buildDraftContent(fields: Partial<DraftContent> = {}): DraftContent {
  return {
    ...createDraftContent('batch', Date.now()),
    title: 'Weekly test',
    questions: buildDraftQuestions(3),
    ...fields,
  };
}

/** Returns the first save of a draft. */
export function buildDraft(
  authorId: string,
  fields: Partial<DraftContent> = {},
): Omit<TestDraft, 'id'> {
  return {
    authorId,
    content: buildDraftContent(fields),
    revision: 1,
    editId: 'first-edit',
    updatedAt: Date.now(),
  };
}

interface PaperQuestion {
  text: string;
  options: string[];
  correctIndex: number | null;
  explanation?: string;
  subject?: string;
}

/** Formats `questions` as a teacher would paste them. */
export function formatPaper(questions: PaperQuestion[]): string {
  const blocks = questions.map(({ text, options, correctIndex, explanation, subject }, index) => [
    `${index + 1}. ${text}`,
    ...options.map((option, optionIndex) => `(${'abcdef'[optionIndex]}) ${option}`),
    correctIndex !== null && `Ans: ${'abcdef'[correctIndex]}`,
    explanation && `Explanation: ${explanation}`,
    subject && `Subject: ${subject}`,
  ]);
  return blocks.map(lines => lines.filter(Boolean).join('\n')).join('\n\n');
}
