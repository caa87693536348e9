import type { AddressInfo } from 'node:net';
import { deleteApp } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';
import { connectFunctionsEmulator } from 'firebase/functions';
import { LOOPBACK_HOST, PROJECT_ID } from '../../dev/addresses';
import { createEmulatorClient, signInAsUser } from '../../dev/emulatorClient';
import { readStackAddress } from '../../dev/stack/environment';
import { createFirebaseServices, type FirebaseServices } from '../../src/services/firebase';
import type { FirebaseClient } from '../../src/services/firebase/client';
import type { Backend } from './backend';
import { serveCallables } from './serveCallables';
import { createUniqueId, loadRules } from './testProject';

export interface TestClient extends FirebaseServices {
  firebaseClient: FirebaseClient;
}

export interface ClientPool {
  /** Returns the app's own services, signed in as `user`, or signed out when `user` is null. */
  signIn(user: { id: string; role?: string } | null): Promise<TestClient>;
  close(): Promise<void>;
}

/** Clients of an isolated backend call its handlers, with its clock and vendors. */
export async function createClientPool(backend: Backend): Promise<ClientPool> {
  const { projectId } = backend;
  const firebaseClients: FirebaseClient[] = [];
  const callableServer = projectId === PROJECT_ID ? null : await serveCallables(backend);
  await loadRules(projectId);

  return {
    async signIn(user) {
      const firebaseClient = createEmulatorClient({
        address: readStackAddress(),
        persistence: inMemoryPersistence,
        appName: createUniqueId('client'),
        projectId,
      });
      firebaseClients.push(firebaseClient);
      if (callableServer) {
        const { port } = callableServer.address() as AddressInfo;
        connectFunctionsEmulator(firebaseClient.functions, LOOPBACK_HOST, port);
      }
      if (user) {
        // The Auth emulator signs every client in to the stack's project, which lacks the claims
        // of an isolated backend's users.
        await signInAsUser(firebaseClient, user.id, { role: user.role });
      }
      return { ...createFirebaseServices(firebaseClient), firebaseClient };
    },
    async close() {
      await Promise.all(firebaseClients.map(client => deleteApp(client.auth.app)));
      callableServer?.close();
    },
  };
}
