export const PAYMENT_SCENARIOS = {
  succeed: { label: 'Succeed', description: 'One success webhook.' },
  decline: { label: 'Decline', description: 'One failure webhook.' },
  delay: { label: 'Delay', description: 'A success webhook after a minute.' },
  repeat: { label: 'Repeat', description: 'The same success webhook three times.' },
  reorder: { label: 'Reorder', description: 'A success, then the failure of an earlier try.' },
};

export type PaymentScenario = keyof typeof PAYMENT_SCENARIOS;

export const PAYMENT_SCENARIO_NAMES = Object.keys(PAYMENT_SCENARIOS) as PaymentScenario[];

export interface PaymentRequest {
  orderId: string;
  amountPaise: number;
  scenario: PaymentScenario;
}
