import { once } from 'node:events';
import cors from 'cors';
import express from 'express';
import type { Dependencies } from '../../functions/src/dependencies';
import { getPort } from '../addresses';
import { createDevDependencies } from '../fakes/functions';
import { createFakesRouter } from '../fakes/server';
import { createAdminApp } from '../stack/adminApp';
import { readStackAddress } from '../stack/environment';
import { getStackPaths } from '../stack/paths';

/** Serves the fakes on the dev server's port, and returns the dependencies that use them. */
export async function serveFakes(): Promise<Dependencies> {
  const address = readStackAddress();
  const dependencies = createDevDependencies(createAdminApp(address), address);
  const dataDirectory = getStackPaths(address).fakesDirectory;

  const server = express()
    .use(cors())
    .use(createFakesRouter({ dataDirectory, address, dependencies }))
    .listen(getPort(address, 'devServer'), address.host);
  await once(server, 'listening');
  return dependencies;
}
