import { once } from 'node:events';
import type { Server } from 'node:http';
import { AppError, type CallableName } from '@lamplight/domain';
import express from 'express';
import { LOOPBACK_HOST } from '../../dev/addresses';
import type { Backend } from './backend';

function decodeUser(authorization: string | undefined): { id: string; role?: string } | null {
  const payload = authorization?.split('.')[1];
  if (!payload) {
    return null;
  }
  const { sub: id, role } = JSON.parse(Buffer.from(payload, 'base64url').toString());
  return { id, role };
}

/** Serves `backend` over the callable protocol. The Functions emulator serves one project only. */
export async function serveCallables(backend: Backend): Promise<Server> {
  const server = express()
    .use(express.json({ limit: '10mb' }))
    .post('/:projectId/:region/:name', async (request, response) => {
      const user = decodeUser(request.headers.authorization);
      const name = request.params.name as CallableName;
      try {
        response.json({ result: (await backend.invokeAs(user, name, request.body.data)) ?? null });
      } catch (error) {
        if (!(error instanceof AppError)) {
          throw error;
        }
        const { code, message, details } = error;
        response
          .status(400)
          .json({ error: { status: 'FAILED_PRECONDITION', message, details: { code, details } } });
      }
    })
    .listen(0, LOOPBACK_HOST);
  await once(server, 'listening');
  return server;
}
