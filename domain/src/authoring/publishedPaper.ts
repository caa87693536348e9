import { attachKeys } from '../tests/scoring';
import type { AnswerKey, Question, Test } from '../tests/types';
import type { DraftContent, DraftQuestion } from './draft';

export interface PublishedPaper {
  questions: Question[];
  keys: AnswerKey['keys'];
}

/** Every answer write carries question IDs, so the published IDs are as short as possible. */
export function toPublishedQuestion(question: DraftQuestion, index: number): Question {
  return {
    id: `q${index + 1}`,
    text: question.text.trim(),
    imageUrl: question.imageUrl,
    options: question.options.map(option => option.trim()),
    marks: question.marks ?? 0,
    subject: question.subject.trim() || null,
  };
}

/** Results are grouped by subject, so `Midwifery` and `MIDWIFERY.` must be one subject. */
function unifySubjectSpellings(questions: DraftQuestion[]): DraftQuestion[] {
  const spellings = new Map<string, string>();
  return questions.map(question => {
    const spelling = question.subject.trim().replace(/\.$/, '');
    const subjectKey = spelling.normalize('NFKC').toLowerCase();
    const subject = spellings.get(subjectKey) ?? spelling;
    spellings.set(subjectKey, subject);
    return { ...question, subject };
  });
}

/** Separates what students may read from the key. */
export function toPublishedPaper(draftQuestions: DraftQuestion[]): PublishedPaper {
  const paper: PublishedPaper = { questions: [], keys: {} };
  unifySubjectSpellings(draftQuestions).forEach((draftQuestion, index) => {
    const question = toPublishedQuestion(draftQuestion, index);
    paper.questions.push(question);
    paper.keys[question.id] = {
      correctIndexes: draftQuestion.correctIndex === null ? [] : [draftQuestion.correctIndex],
      isBonus: false,
      explanation: draftQuestion.explanation.trim(),
    };
  });
  return paper;
}

/** A question that a regrade made a bonus, or gave several keys, comes back without a key. */
export function toDraftContent(test: Test, { questions, keys }: PublishedPaper): DraftContent {
  const { title, batchId, opensAt, closesAt, durationMin, negativeMark, reviewPolicy, sections } =
    test;
  return {
    title,
    batchId,
    opensAt,
    closesAt,
    durationMin,
    negativeMark,
    reviewPolicy,
    sections,
    questions: attachKeys(questions, keys).map(({ correctIndexes, isBonus, ...question }) => ({
      ...question,
      subject: question.subject ?? '',
      correctIndex: correctIndexes.length === 1 && !isBonus ? (correctIndexes[0] ?? null) : null,
    })),
  };
}
