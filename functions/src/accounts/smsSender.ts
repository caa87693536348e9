import { rejectNotConfigured } from '@lamplight/domain';

export interface SmsSender {
  /** `phone` is `+91` and ten digits. */
  sendCode(phone: string, code: string): Promise<void>;
}

export const unconfiguredSmsSender: SmsSender = { sendCode: () => rejectNotConfigured('sms') };
