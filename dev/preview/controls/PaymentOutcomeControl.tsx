import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { createPaymentControls } from '../../fakes/payments/controls';
import {
  PAYMENT_SCENARIO_NAMES,
  PAYMENT_SCENARIOS,
  type PaymentScenario,
} from '../../fakes/payments/protocol';

/** `baseUrl` is the URL of the payment fake's router. */
export function PaymentOutcomeControl({ baseUrl }: { baseUrl: string }): ReactNode {
  const controls = useMemo(() => createPaymentControls(baseUrl), [baseUrl]);
  const [scenario, setScenario] = useState<PaymentScenario>('succeed');

  useEffect(() => {
    controls.fetchDefaultScenario().then(setScenario, console.error);
  }, [controls]);

  function changeScenario(newScenario: PaymentScenario): void {
    setScenario(newScenario);
    controls.setDefaultScenario(newScenario).catch(console.error);
  }

  return (
    <section>
      <h2>Payments</h2>
      <select
        aria-label="Payment outcome"
        value={scenario}
        onChange={event => changeScenario(event.target.value as PaymentScenario)}
      >
        {PAYMENT_SCENARIO_NAMES.map(name => (
          <option key={name} value={name}>
            {PAYMENT_SCENARIOS[name].label}
          </option>
        ))}
      </select>
      <p>{PAYMENT_SCENARIOS[scenario].description}</p>
      <button onClick={() => controls.releaseWebhooks().catch(console.error)}>
        Send delayed webhooks now
      </button>
    </section>
  );
}
