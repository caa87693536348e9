import type { SmsSender } from '../../../functions/src/accounts/smsSender';
import { postJson } from '../postJson';
import type { FakeFunctionsContext } from '../types';

export function createFakeSmsSender({ baseUrl }: FakeFunctionsContext): SmsSender {
  return {
    async sendCode(phone, code) {
      await postJson(`${baseUrl}/messages`, { phone, code });
    },
  };
}
