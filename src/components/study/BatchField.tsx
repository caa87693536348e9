import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOwnBatches } from '../../hooks/useOwnBatches';
import { SelectField } from '../form/SelectField';

interface BatchFieldProps {
  value: string;
  onChange: (batchId: string) => void;
}

/** Chooses one of the user's batches. Renders nothing when there is no choice. */
export function BatchField(props: BatchFieldProps): ReactNode {
  const { t } = useTranslation();
  const options = useOwnBatches().map(({ id, name }) => ({ value: id, label: name }));
  return (
    options.length > 1 && <SelectField {...props} label={t('common.batch')} options={options} />
  );
}
