import { isPastDue, MINUTE_MS, type Assignment } from '@lamplight/domain';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { useServerTime } from '../../hooks/useServerTime';

export function useDueLabel(assignment: Assignment): { dueLabel: string; isOverdue: boolean } {
  const { t } = useTranslation();
  const { formatInlineDateTime } = useFormatters();
  const isOverdue = isPastDue(assignment, useServerTime(MINUTE_MS));
  const time = formatInlineDateTime(assignment.dueAt);
  return { isOverdue, dueLabel: t(isOverdue ? 'assignments.wasDue' : 'assignments.due', { time }) };
}
