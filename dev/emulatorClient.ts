import { connectAuthEmulator, signInWithCustomToken, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { createFirebaseClient, type FirebaseClient } from '../src/services/firebase/client';
import { getOrigin, getPort, PROJECT_ID, type StackAddress } from './addresses';

interface EmulatorClientOptions {
  address: StackAddress;
  persistence: Persistence;
  /** Auth stores the signed-in user under this name. */
  appName?: string;
  projectId?: string;
}

export function createEmulatorClient({
  address,
  persistence,
  appName,
  projectId = PROJECT_ID,
}: EmulatorClientOptions): FirebaseClient {
  const client = createFirebaseClient({ projectId, apiKey: 'demo-api-key' }, persistence, appName);
  connectAuthEmulator(client.auth, getOrigin(address, 'auth'), { disableWarnings: true });
  connectFirestoreEmulator(client.firestore, address.host, getPort(address, 'firestore'));
  connectFunctionsEmulator(client.functions, address.host, getPort(address, 'functions'));
  return client;
}

/** Needs no password: the Auth emulator accepts plain JSON as a custom token. */
export async function signInAsUser(
  { auth }: FirebaseClient,
  userId: string,
  claims?: Record<string, unknown>,
): Promise<void> {
  await signInWithCustomToken(auth, JSON.stringify({ uid: userId, claims }));
}
