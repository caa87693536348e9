import { once } from 'node:events';
import { createServer } from 'node:net';
import { getPort, LOOPBACK_HOST } from '../addresses';
import { assertEmulatorPrerequisites, assertPortsFree } from './prerequisites';

afterEach(() => jest.restoreAllMocks());

describe('assertEmulatorPrerequisites', () => {
  it('names the missing executable', () => {
    jest.replaceProperty(process, 'env', { PATH: __dirname });

    expect(assertEmulatorPrerequisites).toThrow('java is not on PATH');
  });
});

describe('assertPortsFree', () => {
  it('names the port that is in use', async () => {
    const server = createServer().listen(0, LOOPBACK_HOST).unref();
    await once(server, 'listening');
    const { port } = server.address();
    const portOffset = port - getPort({ host: LOOPBACK_HOST, portOffset: 0 }, 'auth');

    await expect(assertPortsFree({ host: LOOPBACK_HOST, portOffset }, ['auth'])).rejects.toThrow(
      `Port ${port} (auth) is in use`,
    );
    server.close();
  });
});
