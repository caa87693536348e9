import type { InvoiceRecipient } from '@lamplight/domain';
import { getLoadedData } from '../../../hooks/loadState';
import { useServices } from '../../../hooks/useAppScope';
import { useSubscription } from '../../../hooks/useSubscription';
import { mapSubscription } from '../../../services/subscription';

export interface RecipientFieldProps {
  recipientId: string | null;
  error: string | undefined;
  onChange: (recipientId: string) => void;
}

export interface RecipientSummary {
  name: string;
  studentCount: number;
}

/** Null until a recipient is chosen and loaded. */
export function useRecipient(recipient: InvoiceRecipient | null): RecipientSummary | null {
  const { batches, people } = useServices();
  const state = useSubscription<RecipientSummary | null>([recipient], () => {
    if (recipient === null) {
      return null;
    }
    return recipient.type === 'batch'
      ? batches.subscribeToBatch(recipient.id)
      : mapSubscription(
          people.subscribeToContactDetails(recipient.id),
          student => student && { name: student.name, studentCount: 1 },
        );
  });
  return getLoadedData(state) ?? null;
}
