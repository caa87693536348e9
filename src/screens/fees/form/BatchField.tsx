import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectField, StateView } from '../../../components';
import { useServices } from '../../../hooks/useAppScope';
import { useSubscription } from '../../../hooks/useSubscription';
import type { RecipientFieldProps } from './useRecipient';

const MAX_LISTED_BATCH_COUNT = 500;

export function BatchField({ recipientId, error, onChange }: RecipientFieldProps): ReactNode {
  const { t } = useTranslation();
  const { batches } = useServices();
  const state = useSubscription([], () => batches.subscribeToAllBatches(MAX_LISTED_BATCH_COUNT));

  return (
    <StateView
      isCompact
      state={state}
      empty={{
        icon: GraduationCap,
        title: t('fees.form.noBatches.title'),
        message: t('fees.form.noBatches.message'),
      }}
    >
      {allBatches => (
        <SelectField
          label={t('common.batch')}
          error={error}
          options={allBatches.map(({ id, name, studentCount }) => ({
            value: id,
            label: name,
            description: t('fees.form.studentCount', { count: studentCount }),
          }))}
          value={recipientId}
          onChange={onChange}
        />
      )}
    </StateView>
  );
}
