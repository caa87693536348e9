import type { RoomGrant } from '../../../functions/src/classes/liveRoomProvider';
import { createSignature, isSignatureValid } from '../signatures';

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
