import type { Assignment } from '@lamplight/domain';
import Award from 'lucide-react-native/icons/award';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconLabel, Row } from '../../components';
import { spacing, type ColorName } from '../../theme';
import { useDueLabel } from './useDueLabel';

interface AssignmentFactsProps {
  assignment: Assignment;
  color?: ColorName;
}

/** The due date and the maximum marks. */
export function AssignmentFacts({ assignment, color }: AssignmentFactsProps): ReactNode {
  const { t } = useTranslation();
  const { dueLabel } = useDueLabel(assignment);
  return (
    <Row gap="md" wrap style={styles.facts}>
      <IconLabel icon={CalendarClock} color={color} label={dueLabel} />
      <IconLabel
        icon={Award}
        color={color}
        label={t('assignments.markCount', { count: assignment.maxMarks })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ facts: { rowGap: spacing.xs } });
