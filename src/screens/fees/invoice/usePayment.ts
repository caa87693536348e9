import { useEffect, useEffectEvent, useState } from 'react';
import { useAction, type Action } from '../../../hooks/useAction';
import { useServices } from '../../../hooks/useAppScope';

export interface Payment extends Action<void> {
  /** The order whose sheet was submitted on this screen. It proves no payment. */
  submittedOrderId: string | null;
}

export function usePayment(invoiceId: string, shouldStartAtOnce: boolean): Payment {
  const { paymentGateway } = useServices();
  const [submittedOrderId, setSubmittedOrderId] = useState<string | null>(null);

  const action = useAction(
    async () => {
      const checkout = await paymentGateway.createOrder(invoiceId);
      if ((await paymentGateway.openSheet(checkout)) === 'submitted') {
        setSubmittedOrderId(checkout.orderId);
      }
    },
    { errorDisplay: 'inline' },
  );

  const startPayment = useEffectEvent(() => action.run());
  useEffect(() => {
    if (shouldStartAtOnce) {
      startPayment();
    }
  }, [shouldStartAtOnce]);

  return { ...action, submittedOrderId };
}
