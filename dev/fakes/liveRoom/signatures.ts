import { createHmac, timingSafeEqual } from 'node:crypto';
import type { RoomGrant } from '../../../functions/src/classes/liveRoomProvider';

const SIGNING_SECRET = 'fake-live-room-secret';
export const SIGNATURE_HEADER = 'x-live-room-signature';

export function createSignature(payload: string | Buffer): string {
  return createHmac('sha256', SIGNING_SECRET).update(payload).digest('hex');
}

export function isSignatureValid(payload: string | Buffer, signature: unknown): boolean {
  const expected = Buffer.from(createSignature(payload));
  const received = Buffer.from(String(signature));
  return received.length === expected.length && timingSafeEqual(received, expected);
}

export function createToken(grant: RoomGrant): string {
  const payload = Buffer.from(JSON.stringify(grant)).toString('base64url');
  return `${payload}.${createSignature(payload)}`;
}

/** Returns null for a token that `createToken` did not issue. */
export function parseToken(token: string): RoomGrant | null {
  const [payload = '', signature] = token.split('.');
  return isSignatureValid(payload, signature)
    ? JSON.parse(Buffer.from(payload, 'base64url').toString())
    : null;
}
