import type { ReactNode } from 'react';
import { useScreenAwake } from '../../../hooks/useScreenAwake';
import { isInSection } from '../../../store/attempts/localAttempt';
import { QuestionView } from './QuestionView';
import type { RunnerProps } from './RunnerHeader';
import { SectionTransition } from './SectionTransition';
import { useLeaveGuard } from './useLeaveGuard';
import { useLowTimeWarnings } from './useLowTimeWarnings';

export function ActiveRunner({ attempt, section }: RunnerProps): ReactNode {
  useScreenAwake();
  useLeaveGuard();
  useLowTimeWarnings(section.endsAt, section.endsAt === attempt.deadline ? 'test' : 'section');

  // The current question stays behind when its section ends, until the student moves on.
  return isInSection(section, attempt.questionIndex) ? (
    <QuestionView attempt={attempt} section={section} />
  ) : (
    <SectionTransition attempt={attempt} section={section} />
  );
}
