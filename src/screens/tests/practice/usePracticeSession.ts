import { getQuestionOutcome, type Answers, type QuestionOutcome } from '@lamplight/domain';
import { useState } from 'react';
import type { PracticeItem } from './fetchPracticeItems';

interface SessionState {
  items: PracticeItem[];
  itemIndex: number;
  /** The number of questions from the first to the furthest that the student has opened. */
  seenCount: number;
  /** By item ID. */
  answers: Answers;
  isFinished: boolean;
}

export interface PracticeSession extends SessionState {
  /** The questions seen so far with this outcome. */
  listItems: (outcome: QuestionOutcome) => PracticeItem[];
  selectOption: (optionIndex: number) => void;
  moveBy: (offset: number) => void;
  finishSession: () => void;
  restartSession: (items: PracticeItem[]) => void;
}

function createSessionState(items: PracticeItem[]): SessionState {
  return { items, itemIndex: 0, seenCount: 1, answers: {}, isFinished: false };
}

/** One round of practice. It lives in memory only, and writes nothing. */
export function usePracticeSession(initialItems: PracticeItem[]): PracticeSession {
  const [state, setState] = useState(() => createSessionState(initialItems));
  const { items, itemIndex, seenCount, answers } = state;

  return {
    ...state,
    listItems: outcome =>
      items
        .slice(0, seenCount)
        .filter(({ id, question }) => getQuestionOutcome(question, answers[id]) === outcome),
    selectOption: optionIndex =>
      setState({ ...state, answers: { ...answers, [items[itemIndex]!.id]: optionIndex } }),
    moveBy(offset) {
      const nextIndex = itemIndex + offset;
      if (nextIndex >= 0 && nextIndex < items.length) {
        setState({
          ...state,
          itemIndex: nextIndex,
          seenCount: Math.max(seenCount, nextIndex + 1),
        });
      }
    },
    finishSession: () => setState({ ...state, isFinished: true }),
    restartSession: nextItems => setState(createSessionState(nextItems)),
  };
}
