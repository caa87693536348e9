import { createHmac, timingSafeEqual } from 'node:crypto';

const SIGNING_SECRET = 'fake-vendor-secret';

export function createSignature(payload: string | Buffer): string {
  return createHmac('sha256', SIGNING_SECRET).update(payload).digest('hex');
}

export function isSignatureValid(payload: string | Buffer, signature: unknown): boolean {
  const expected = Buffer.from(createSignature(payload));
  const received = Buffer.from(String(signature));
  return received.length === expected.length && timingSafeEqual(received, expected);
}
