import {
  HOUR_MS,
  MAX_OTP_REQUESTS_PER_HOUR,
  OTP_EXPIRY_MS,
  OTP_LOCK_MS,
  OTP_RESEND_INTERVAL_MS,
  rejectNotConfigured,
} from '@lamplight/domain';
import { expectErrorCode, setUpBackend } from '../support/integration';

const backend = setUpBackend();
const PHONE = '+919876543210';

async function requestCode(phone = PHONE) {
  await backend.invokeAs(null, 'requestCode', { phone });
  return backend.smsSender.sendCode.mock.lastCall[1];
}

function verifyCode(code, phone = PHONE) {
  return backend.invokeAs(null, 'verifyCode', { phone, code });
}

async function sendWrongCodes(correctCode, count) {
  const wrongCode = correctCode === '000000' ? '111111' : '000000';
  await Promise.allSettled(Array.from({ length: count }, () => verifyCode(wrongCode)));
}

function decodeToken({ customToken }) {
  return JSON.parse(Buffer.from(customToken.split('.')[1], 'base64url').toString());
}

it('signs differently typed forms of a number in to one account', async () => {
  const firstToken = decodeToken(
    await verifyCode(await requestCode('98765 43210'), '098765-43210'),
  );
  backend.clock.advance(OTP_RESEND_INTERVAL_MS);
  const secondToken = decodeToken(await verifyCode(await requestCode('+91 9876543210')));
  expect(secondToken.uid).toBe(firstToken.uid);
});

it('stores neither the code nor the phone number', async () => {
  const code = await requestCode();
  const [stored] = (await backend.firestore.collection('phoneCodes').get()).docs;
  expect(JSON.stringify([stored.id, stored.data()])).not.toMatch(
    new RegExp(`"${code}"|9876543210`),
  );
});

it('accepts a code once', async () => {
  const code = await requestCode();
  await verifyCode(code);
  await expectErrorCode(verifyCode(code), 'code_expired');
});

it('rejects a code after 5 minutes', async () => {
  const code = await requestCode();
  backend.clock.advance(OTP_EXPIRY_MS);
  await expectErrorCode(verifyCode(code), 'code_expired');
});

it('accepts the correct code after four wrong codes', async () => {
  const code = await requestCode();
  await sendWrongCodes(code, 4);
  await expect(verifyCode(code)).resolves.toHaveProperty('customToken');
});

it('locks the phone after five concurrent wrong codes', async () => {
  const code = await requestCode();
  await sendWrongCodes(code, 5);
  await expectErrorCode(verifyCode(code), 'phone_locked');
});

it('counts wrong codes across a resend', async () => {
  await sendWrongCodes(await requestCode(), 3);
  backend.clock.advance(OTP_RESEND_INTERVAL_MS);
  await sendWrongCodes(await requestCode(), 2);
  backend.clock.advance(OTP_LOCK_MS - 1);
  await expectErrorCode(requestCode(), 'phone_locked');
});

it('lifts the lock after 15 minutes', async () => {
  await sendWrongCodes(await requestCode(), 5);
  backend.clock.advance(OTP_LOCK_MS);
  await expect(verifyCode(await requestCode())).resolves.toHaveProperty('customToken');
});

it('rejects a resend within 30 seconds', async () => {
  await requestCode();
  backend.clock.advance(OTP_RESEND_INTERVAL_MS - 1);
  await expectErrorCode(requestCode(), 'code_resend_too_soon');
});

it('caps the requests in one hour', async () => {
  for (let index = 0; index < MAX_OTP_REQUESTS_PER_HOUR; index++) {
    await requestCode();
    backend.clock.advance(HOUR_MS / 20);
  }
  await expectErrorCode(requestCode(), 'code_hourly_limit');
});

it('does not start the resend interval when the SMS fails', async () => {
  backend.smsSender.sendCode.mockImplementation(() => rejectNotConfigured('sms'));
  await expectErrorCode(requestCode(), 'not_configured');
  await expectErrorCode(requestCode(), 'not_configured');
});

it('rejects a disabled account', async () => {
  await backend.auth.createUser({ phoneNumber: '+919000000001', disabled: true });
  await expectErrorCode(
    verifyCode(await requestCode('9000000001'), '9000000001'),
    'account_blocked',
  );
});
