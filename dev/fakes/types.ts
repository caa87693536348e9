import type { Dependencies } from '../../functions/src/dependencies';
import type { FirebaseClient } from '../../src/services/firebase/client';
import type { DeviceServices } from '../../src/services/types';
import type { StackAddress } from '../addresses';

// A fake vendor has a router in the dev server (server.ts), and clients of that router in the app
// (client.ts) and in the functions (functions.ts).

export interface FakeClientContext {
  /** The URL of this fake's router, without a trailing slash. */
  baseUrl: string;
  firebaseClient: FirebaseClient;
  deviceServices: DeviceServices;
}

export interface FakeServerContext {
  /** Exists, belongs to this fake, and is kept and reset together with the emulator data. */
  dataDirectory: string;
  address: StackAddress;
  dependencies: Dependencies;
  /** Ends the fakes' periodic work, for a process that outlives its router. */
  stopSignal?: AbortSignal;
}

export interface FakeFunctionsContext {
  /** The URL of this fake's router, without a trailing slash. */
  baseUrl: string;
}
