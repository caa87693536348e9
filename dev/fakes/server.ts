import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { Router } from 'express';
import type { FakeName } from './getFakeUrl';
import { createLiveRoomRouter } from './liveRoom/server';
import { createMediaRouter } from './media/server';
import { createPaymentRouter } from './payments/server';
import { createPushRouter } from './push/server';
import { createSmsRouter } from './sms/server';
import type { FakeServerContext } from './types';

const ROUTER_FACTORIES: Record<FakeName, (context: FakeServerContext) => Router> = {
  sms: createSmsRouter,
  media: createMediaRouter,
  push: createPushRouter,
  liveRoom: createLiveRoomRouter,
  payments: createPaymentRouter,
};

/** Mounts each fake under its name, with its own subdirectory of `context.dataDirectory`. */
export function createFakesRouter(context: FakeServerContext): Router {
  const router = Router();
  for (const [name, createRouter] of Object.entries(ROUTER_FACTORIES)) {
    const dataDirectory = path.join(context.dataDirectory, name);
    mkdirSync(dataDirectory, { recursive: true });
    router.use(`/${name}`, createRouter({ ...context, dataDirectory }));
  }
  return router;
}
