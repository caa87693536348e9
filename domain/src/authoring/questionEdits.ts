import { MIN_OPTION_COUNT } from '../tests/types';
import type { DraftQuestion } from './draft';
import type { ParsedQuestion } from './import/types';

// Each function keeps the identity of the questions that it leaves unchanged, so that their rows
// do not render again.

export function updateQuestion(
  questions: DraftQuestion[],
  questionId: string,
  changes: Partial<DraftQuestion>,
): DraftQuestion[] {
  return questions.map(question =>
    question.id === questionId ? { ...question, ...changes } : question,
  );
}

export function insertQuestion(
  questions: DraftQuestion[],
  index: number,
  question: DraftQuestion,
): DraftQuestion[] {
  return [...questions.slice(0, index), question, ...questions.slice(index)];
}

export function removeQuestion(questions: DraftQuestion[], questionId: string): DraftQuestion[] {
  return questions.filter(question => question.id !== questionId);
}

export function moveQuestion(
  questions: DraftQuestion[],
  question: DraftQuestion,
  targetIndex: number,
): DraftQuestion[] {
  return insertQuestion(removeQuestion(questions, question.id), targetIndex, question);
}

/** `firstNumber` and `lastNumber` are one-based and inclusive. */
export function updateQuestionRange(
  questions: DraftQuestion[],
  { firstNumber, lastNumber }: { firstNumber: number; lastNumber: number },
  changes: Partial<Pick<DraftQuestion, 'subject' | 'marks'>>,
): DraftQuestion[] {
  return questions.map((question, index) =>
    index + 1 >= firstNumber && index + 1 <= lastNumber ? { ...question, ...changes } : question,
  );
}

/** The key stays on its option, and is cleared if that option is the one removed. */
export function removeOption(
  { options, correctIndex }: DraftQuestion,
  optionIndex: number,
): Pick<DraftQuestion, 'options' | 'correctIndex'> {
  const remainingOptions = options.filter((_, index) => index !== optionIndex);
  if (correctIndex === null || correctIndex === optionIndex) {
    return { options: remainingOptions, correctIndex: null };
  }
  return {
    options: remainingOptions,
    correctIndex: correctIndex - (correctIndex > optionIndex ? 1 : 0),
  };
}

export function listDraftSubjects(questions: DraftQuestion[]): string[] {
  return [...new Set(questions.map(question => question.subject.trim()).filter(Boolean))];
}

/** Pads the options to MIN_OPTION_COUNT, so that the form has fields to fill in. */
export function toDraftQuestion(id: string, question: ParsedQuestion): DraftQuestion {
  const optionCount = Math.max(question.options.length, MIN_OPTION_COUNT);
  return {
    ...question,
    id,
    imageUrl: null,
    options: Array.from({ length: optionCount }, (_, index) => question.options[index] ?? ''),
    marks: question.marks ?? 1,
    subject: question.subject ?? '',
  };
}
