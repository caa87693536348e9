import { json, Router } from 'express';
import type { SmsMessage } from './client';

export function createSmsRouter(): Router {
  const messages: SmsMessage[] = [];

  return Router()
    .post('/messages', json(), (request, response) => {
      const { phone, code } = request.body as SmsMessage;
      messages.push({ phone, code });
      console.log(`SMS to ${phone}: ${code}`);
      response.sendStatus(204);
    })
    .get('/messages/last', (request, response) => {
      const { phone } = request.query;
      response.json(messages.findLast(message => !phone || message.phone === phone) ?? null);
    });
}
