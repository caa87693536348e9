import { createDraftContent, type DraftContent, type DraftQuestion } from '@lamplight/domain';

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
