import type { ContactEnrolmentResult } from '@lamplight/domain';
import Check from 'lucide-react-native/icons/check';
import ListChecks from 'lucide-react-native/icons/list-checks';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ItemList, ListRow, StatRow } from '../../components';

export function needsAttention({ outcome }: ContactEnrolmentResult): boolean {
  return outcome !== 'enrolled' && outcome !== 'already_enrolled' && outcome !== 'duplicate';
}

export function BulkEnrolmentResults({
  results,
}: {
  results: ContactEnrolmentResult[];
}): ReactNode {
  const { t } = useTranslation();
  const failures = results.filter(needsAttention);
  const successes = results.filter(result => !needsAttention(result));
  const enrolledCount = results.filter(result => result.outcome === 'enrolled').length;
  const rows = [...failures, ...successes].map((result, index) => ({
    ...result,
    id: String(index),
  }));

  return (
    <ItemList
      state={{ status: 'content', data: rows }}
      empty={{
        icon: ListChecks,
        title: t('admin.people.noMatch.title'),
        message: t('admin.bulk.hint'),
      }}
      header={
        <Card variant="feature">
          <StatRow
            isOnFeature
            stats={[
              { value: String(enrolledCount), label: t('admin.bulk.outcomes.enrolled') },
              { value: String(successes.length - enrolledCount), label: t('admin.bulk.unchanged') },
              { value: String(failures.length), label: t('admin.bulk.needAttention') },
            ]}
          />
        </Card>
      }
      renderItem={result => {
        const hasFailed = needsAttention(result);
        return (
          <ListRow
            icon={hasFailed ? TriangleAlert : Check}
            tone={hasFailed ? 'error' : 'success'}
            title={result.name ?? result.text}
            subtitle={t('admin.bulk.line', {
              lineNumber: result.lineNumber,
              outcome: t(`admin.bulk.outcomes.${result.outcome}`),
            })}
          />
        );
      }}
    />
  );
}
