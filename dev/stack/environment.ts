import { getPort, LOOPBACK_HOST, type StackAddress } from '../addresses';

export function readStackAddress(): StackAddress {
  const value = process.env.LAMPLIGHT_PORT_OFFSET || '0';
  if (!/^\d{1,4}$/.test(value)) {
    throw new Error(`LAMPLIGHT_PORT_OFFSET must be an integer from 0 to 9999, received ${value}`);
  }
  return { host: LOOPBACK_HOST, portOffset: Number(value) };
}

/** Points the Firebase SDKs at the stack, and keeps them from probing for a metadata server. */
export function getStackEnvironment(address: StackAddress): Record<string, string> {
  return {
    LAMPLIGHT_PORT_OFFSET: String(address.portOffset),
    FIRESTORE_EMULATOR_HOST: `${address.host}:${getPort(address, 'firestore')}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${address.host}:${getPort(address, 'auth')}`,
    METADATA_SERVER_DETECTION: 'none',
    GCE_METADATA_HOST: `${address.host}:${getPort(address, 'devServer')}`,
  };
}
