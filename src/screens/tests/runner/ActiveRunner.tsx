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
  useLeaveGuard(attempt.sections.length > 1);
  useLowTimeWarnings(section.endsAt, section.endsAt === attempt.deadline ? 'test' : 'section');

  // After a section ends, questionIndex stays in it until the student opens the next one.
  return isInSection(section, attempt.questionIndex) ? (
    <QuestionView attempt={attempt} section={section} />
  ) : (
    <SectionTransition attempt={attempt} section={section} />
  );
}
