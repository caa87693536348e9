import { customAlphabet } from 'nanoid/non-secure';
import type { StackAddress } from '../addresses';

// Each browser tab is one device. sessionStorage belongs to the tab, is shared with its frames and
// survives a reload.

declare const __PORT_OFFSET__: number;

const DEVICE_ID_KEY = 'lamplight-device-id';

function loadDeviceId(): string {
  const id = sessionStorage.getItem(DEVICE_ID_KEY) ?? customAlphabet('abcdefghjkmnpqrstuvwxyz')(8);
  sessionStorage.setItem(DEVICE_ID_KEY, id);
  return id;
}

export const deviceId = loadDeviceId();

// A browser allows six connections per host name across all tabs, and Firestore holds two per
// device open. Every name under .localhost is the loopback address.
export const address: StackAddress = { host: `${deviceId}.localhost`, portOffset: __PORT_OFFSET__ };
