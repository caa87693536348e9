import { MINUTE_MS, SECOND_MS, type PaymentEvent } from '@lamplight/domain';
import { json, Router } from 'express';
import type { FakeServerContext } from '../types';
import type { PaymentRequest, PaymentScenario } from './protocol';
import { listScenarioEvents, postWebhook, signWebhook } from './webhooks';

/** Long enough to see the invoice pending. */
const DEFAULT_DELAY_MS = SECOND_MS;
const LONG_DELAY_MS = MINUTE_MS;

interface Delivery {
  orderId: string;
  events: PaymentEvent[];
}

export function createPaymentRouter({ address }: FakeServerContext): Router {
  const waitingDeliveries = new Set<Delivery>();
  let defaultScenario: PaymentScenario = 'succeed';

  async function sendEvents(events: PaymentEvent[]): Promise<void> {
    for (const event of events) {
      const status = await postWebhook(address, signWebhook(event));
      console.log(`Payment webhook (${event.outcome}) for ${event.orderId}: status ${status}`);
    }
  }

  function releaseDelivery(delivery: Delivery): void {
    if (waitingDeliveries.delete(delivery)) {
      sendEvents(delivery.events).catch(console.error);
    }
  }

  return Router()
    .use(json())
    .get('/default-scenario', (_request, response) => {
      response.json(defaultScenario);
    })
    .post('/default-scenario', (request, response) => {
      defaultScenario = request.body.scenario;
      response.sendStatus(204);
    })
    .post('/payments', (request, response) => {
      const payment = request.body as PaymentRequest;
      const delivery = { orderId: payment.orderId, events: listScenarioEvents(payment) };
      const delayMs = payment.scenario === 'delay' ? LONG_DELAY_MS : DEFAULT_DELAY_MS;
      waitingDeliveries.add(delivery);
      setTimeout(() => releaseDelivery(delivery), delayMs).unref();
      response.sendStatus(204);
    })
    .post('/release-webhooks', (request, response) => {
      const { orderId } = request.body;
      [...waitingDeliveries]
        .filter(delivery => orderId === undefined || delivery.orderId === orderId)
        .forEach(releaseDelivery);
      response.sendStatus(204);
    });
}
