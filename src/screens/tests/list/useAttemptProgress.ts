import { countAnswers, findActiveSectionIndex, type SectionBoundary } from '@lamplight/domain';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useMainNavigation } from '../../../hooks/useMainNavigation';
import { useServerTimeAt } from '../../../hooks/useScheduledServerTime';
import { useUserInstance } from '../../../hooks/useUserScope';
import { createAttemptStore } from '../../../store/attempts/attemptStore';
import type { InProgressItem } from './testItems';

interface TimedSection {
  sectionNumber: number;
  sectionCount: number;
  endsAt: number;
}

interface AttemptProgress {
  phase: 'active' | 'submitting' | 'expired';
  answeredCount: number;
  /** The running section, while this device can answer a test that has several. */
  section: TimedSection | null;
  openAttempt: () => void;
}

function findTimedSection(sections: SectionBoundary[], serverTime: number): TimedSection | null {
  if (sections.length < 2) {
    return null;
  }
  const index = findActiveSectionIndex(sections, serverTime);
  return {
    sectionNumber: index + 1,
    sectionCount: sections.length,
    endsAt: sections[index]!.endsAt,
  };
}

export function useAttemptProgress(item: InProgressItem): AttemptProgress {
  const { navigate } = useMainNavigation();
  const { id: testId, deadline } = item;
  const local = useStore(
    useUserInstance(createAttemptStore),
    useShallow(({ attempts: { [testId]: attempt } }) =>
      attempt
        ? {
            status: attempt.status,
            sections: attempt.sections,
            answeredCount: countAnswers(attempt.responses),
          }
        : null,
    ),
  );
  const sections = local?.sections ?? [];
  const serverTime = useServerTimeAt([...sections.map(({ endsAt }) => endsAt), deadline]);
  const isExpired = serverTime >= deadline;
  const runningPhase = local?.status === 'submitting' ? 'submitting' : 'active';
  const phase = isExpired ? 'expired' : runningPhase;
  const remoteRouteName = isExpired ? 'Result' : 'TestInstructions';

  return {
    phase,
    answeredCount: (local ?? item).answeredCount,
    section: phase === 'active' ? findTimedSection(sections, serverTime) : null,
    openAttempt: () => navigate(local ? 'TestRunner' : remoteRouteName, { testId }),
  };
}
