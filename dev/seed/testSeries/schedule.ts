import {
  DAY_MS,
  getIndiaDayStart,
  HOUR_MS,
  type ReviewPolicy,
  type TestSection,
} from '@lamplight/domain';

export const RANKED_TEST_COUNT = 8;
const WEEK_MS = 7 * DAY_MS;
const MINUTES_PER_QUESTION = 0.9;

const PRELIMS_SECTIONS: TestSection[] = ['A', 'B', 'C', 'D', 'E'].map(letter => ({
  title: `Section ${letter}`,
  questionCount: 20,
  durationMin: 18,
}));

export interface ScheduledTest {
  /** `mock-1` to `mock-10`, `quiz` or `one-minute`. */
  slug: string;
  title: string;
  questionCount: number;
  /** Null mixes all subjects. */
  subject: string | null;
  marks: number;
  negativeMark: number;
  opensAt: number;
  closesAt: number;
  durationMin: number;
  sections: TestSection[];
  reviewPolicy: ReviewPolicy;
}

export function getSeedTestId(batchId: string, slug: string): string {
  return `${batchId}-${slug}`;
}

function scheduleMock(mockNumber: number, opensAt: number, closesAt: number): ScheduledTest {
  const isFullLength = mockNumber >= RANKED_TEST_COUNT;
  const questionCount = isFullLength ? 100 : 50;
  return {
    slug: `mock-${mockNumber}`,
    title: `NORCET Mock ${mockNumber}`,
    questionCount,
    subject: null,
    marks: 1,
    negativeMark: 1 / 3,
    opensAt,
    closesAt,
    durationMin: questionCount * MINUTES_PER_QUESTION,
    sections: isFullLength ? PRELIMS_SECTIONS : [],
    reviewPolicy: 'after_close',
  };
}

/** One mock a week from 9 am to 9 pm, oldest first. The last closed two days ago. */
export function schedulePastMocks(now: number): ScheduledTest[] {
  return Array.from({ length: RANKED_TEST_COUNT }, (_, index) => {
    const dayStart = getIndiaDayStart(now) - 2 * DAY_MS - (RANKED_TEST_COUNT - 1 - index) * WEEK_MS;
    return scheduleMock(index + 1, dayStart + 9 * HOUR_MS, dayStart + 21 * HOUR_MS);
  });
}

export function scheduleCurrentTests(
  now: number,
): Record<'openMock' | 'upcomingMock' | 'quiz' | 'oneMinuteTest', ScheduledTest> {
  const getTime = (dayOffset: number, hour: number): number =>
    getIndiaDayStart(now) + dayOffset * DAY_MS + hour * HOUR_MS;
  const shortTest = { opensAt: getTime(-1, 9), closesAt: getTime(30, 21), sections: [] };
  return {
    openMock: scheduleMock(RANKED_TEST_COUNT + 1, getTime(-1, 9), getTime(3, 21)),
    upcomingMock: scheduleMock(RANKED_TEST_COUNT + 2, getTime(5, 9), getTime(5, 21)),
    quiz: {
      ...shortTest,
      slug: 'quiz',
      title: 'Pharmacology quiz',
      questionCount: 10,
      subject: 'Pharmacology',
      marks: 1,
      negativeMark: 0,
      durationMin: 10,
      reviewPolicy: 'after_submit',
    },
    oneMinuteTest: {
      ...shortTest,
      slug: 'one-minute',
      title: 'One-minute sprint',
      questionCount: 3,
      subject: null,
      marks: 4,
      negativeMark: 1,
      durationMin: 1,
      reviewPolicy: 'after_close',
    },
  };
}
