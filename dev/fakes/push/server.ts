import { SECOND_MS, type FeedItem } from '@lamplight/domain';
import { json, Router, type Response } from 'express';
import type { PushMessage } from '../../../functions/src/notifications/pushSender';

const POLL_TIMEOUT_MS = 50 * SECOND_MS;
const MAX_QUEUE_LENGTH = 20;

/** Holds each token's messages until its device polls, as a vendor does for a phone that is off. */
export function createPushRouter(): Router {
  const queues = new Map<string, FeedItem[]>();
  const openPolls = new Map<string, Response>();

  function answerPoll(token: string): void {
    const response = openPolls.get(token);
    if (response) {
      response.json(queues.get(token) ?? []);
      openPolls.delete(token);
      queues.delete(token);
    }
  }

  return Router()
    .post('/messages', json({ limit: '5mb' }), (request, response) => {
      for (const { token, item } of request.body as PushMessage[]) {
        queues.set(token, [...(queues.get(token) ?? []), item].slice(-MAX_QUEUE_LENGTH));
        answerPoll(token);
      }
      response.sendStatus(204);
    })
    .post('/devices/:token/poll', ({ params: { token } }, response) => {
      answerPoll(token);
      openPolls.set(token, response);
      const timeoutId = setTimeout(() => answerPoll(token), POLL_TIMEOUT_MS);
      response.on('close', () => {
        clearTimeout(timeoutId);
        if (openPolls.get(token) === response) {
          openPolls.delete(token);
        }
      });
      if (queues.has(token)) {
        answerPoll(token);
      }
    });
}
