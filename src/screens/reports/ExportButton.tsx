import { formatResultsCsv, getResultsFileName, type Test } from '@lamplight/domain';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useAppScope';

export function ExportButton({ test }: { test: Test }): ReactNode {
  const { t } = useTranslation();
  const { callFunction, shareSheet } = useServices();

  const exportResults = useAction(async () => {
    const { results } = await callFunction('listTestResults', { testId: test.id });
    const text = formatResultsCsv({
      results,
      totalMarks: test.totalMarks,
      getColumnLabel: column => t(`reports.export.columns.${column}`),
      getStatusLabel: status => t(`reports.statuses.${status}`),
    });
    await shareSheet.shareFile({ name: getResultsFileName(test), mimeType: 'text/csv', text });
  });

  return (
    <IconButton
      icon={Share2}
      accessibilityLabel={t('reports.export.action')}
      isDisabled={exportResults.isPending || test.status !== 'ranked'}
      onPress={exportResults.run}
    />
  );
}
