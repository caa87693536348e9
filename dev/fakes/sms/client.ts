import type { StackAddress } from '../../addresses';
import { getFakeUrl } from '../getFakeUrl';

export interface SmsMessage {
  phone: string;
  code: string;
}

/** Returns the last message sent to `phone` (`+91` and ten digits), or to anyone without it. */
export async function fetchLastSms(address: StackAddress, phone = ''): Promise<SmsMessage | null> {
  const url = `${getFakeUrl(address, 'sms')}/messages/last?phone=${encodeURIComponent(phone)}`;
  const response = await fetch(url);
  return response.json();
}
