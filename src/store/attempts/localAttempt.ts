import {
  calculateSectionBoundaries,
  findActiveSectionIndex,
  type Attempt,
  type AttemptResponses,
  type CallableResponse,
  type SectionBoundary,
} from '@lamplight/domain';

/** This device's copy of an attempt in progress. The functions here never change their input. */
export interface LocalAttempt extends Pick<
  Attempt,
  'testId' | 'testTitle' | 'negativeMark' | 'questionCount' | 'deadline'
> {
  /** `submitting`: the student has confirmed. `inactive`: another device has taken over. */
  status: 'active' | 'submitting' | 'inactive';
  /** A test without timed sections has one, which spans the whole attempt. */
  sections: SectionBoundary[];
  questionIndex: number;
  /** What the student sees. */
  responses: AttemptResponses;
  /** The entries of `responses` that the server has not acknowledged. */
  unsynced: AttemptResponses;
  /** The questions whose image is stored on the device. */
  downloadedImageIds: string[];
}

export interface ActiveSection extends SectionBoundary {
  index: number;
}

const EMPTY_RESPONSES: AttemptResponses = { answers: {}, flags: {}, timeSpentMs: {} };

function filterEntries<Value>(
  map: Record<string, Value>,
  shouldKeep: (questionId: string, value: Value) => boolean,
): Record<string, Value> {
  return Object.fromEntries(Object.entries(map).filter(([id, value]) => shouldKeep(id, value)));
}

function mergeResponses(
  base: AttemptResponses,
  changes: Partial<AttemptResponses>,
): AttemptResponses {
  return {
    answers: { ...base.answers, ...changes.answers },
    flags: { ...base.flags, ...changes.flags },
    timeSpentMs: { ...base.timeSpentMs, ...changes.timeSpentMs },
  };
}

export function getActiveSection(
  { sections }: Pick<LocalAttempt, 'sections'>,
  serverTime: number,
): ActiveSection {
  const index = findActiveSectionIndex(sections, serverTime);
  return { ...sections[index]!, index };
}

export function isInSection(section: SectionBoundary, questionIndex: number): boolean {
  return questionIndex >= section.startIndex && questionIndex < section.endIndex;
}

export function applyChanges(
  attempt: LocalAttempt,
  changes: Partial<AttemptResponses>,
): LocalAttempt {
  return {
    ...attempt,
    responses: mergeResponses(attempt.responses, changes),
    unsynced: mergeResponses(attempt.unsynced, changes),
  };
}

/** An entry that changed while `sent` was in flight stays unsynced. */
export function acknowledgeChanges(attempt: LocalAttempt, sent: AttemptResponses): LocalAttempt {
  const { answers, flags, timeSpentMs } = attempt.unsynced;
  return {
    ...attempt,
    unsynced: {
      answers: filterEntries(answers, (id, answer) => answer !== sent.answers[id]),
      flags: filterEntries(flags, (id, isFlagged) => isFlagged !== sent.flags[id]),
      timeSpentMs: filterEntries(timeSpentMs, (id, timeMs) => timeMs !== sent.timeSpentMs[id]),
    },
  };
}

export function countUnsyncedAnswers({ unsynced }: LocalAttempt): number {
  return Object.keys(unsynced.answers).length;
}

/** Time spent never causes a write of its own. */
export function needsSave(attempt: LocalAttempt): boolean {
  return countUnsyncedAnswers(attempt) > 0 || Object.keys(attempt.unsynced.flags).length > 0;
}

/** Returns the questions whose unsynced answer differs from the one in `current`. */
export function findLostAnswerIds(
  { unsynced }: LocalAttempt,
  current: Pick<AttemptResponses, 'answers'>,
): string[] {
  return Object.keys(unsynced.answers).filter(
    id => unsynced.answers[id] !== (current.answers[id] ?? null),
  );
}

/**
 * Builds the local copy from the server's attempt. The unsynced entries of `previous`, this
 * device's copy from before a takeover, only fill the gaps that the other device left.
 */
export function createLocalAttempt(
  { attempt, questions, sections, serverTime }: CallableResponse<'startAttempt'>,
  previous?: LocalAttempt,
): LocalAttempt {
  const { testId, testTitle, negativeMark, questionCount, startedAt, deadline } = attempt;
  const { answers, flags, timeSpentMs } = previous?.unsynced ?? EMPTY_RESPONSES;
  const unsynced: AttemptResponses = {
    answers: filterEntries(answers, id => typeof attempt.answers[id] !== 'number'),
    flags: filterEntries(flags, id => !(id in attempt.flags)),
    timeSpentMs: filterEntries(
      timeSpentMs,
      (id, timeMs) => timeMs >= (attempt.timeSpentMs[id] ?? 0),
    ),
  };
  const responses = mergeResponses(attempt, unsynced);

  const boundaries = calculateSectionBoundaries({
    sections: sections.length > 0 ? sections : [{ title: '', questionCount, durationMin: 1 }],
    startedAt,
    deadline,
  });
  const section = getActiveSection({ sections: boundaries }, serverTime);
  const firstUnansweredIndex = questions.findIndex(
    ({ id }, index) => isInSection(section, index) && typeof responses.answers[id] !== 'number',
  );

  return {
    testId,
    testTitle,
    negativeMark,
    questionCount,
    deadline,
    status: 'active',
    sections: boundaries,
    questionIndex: Math.max(firstUnansweredIndex, section.startIndex),
    responses,
    unsynced,
    downloadedImageIds: previous?.downloadedImageIds ?? [],
  };
}
