import type { PushSender } from '../../../functions/src/notifications/pushSender';
import { postJson } from '../postJson';
import type { FakeFunctionsContext } from '../types';

export function createFakePushSender({ baseUrl }: FakeFunctionsContext): PushSender {
  return {
    async sendMessages(messages) {
      await postJson(`${baseUrl}/messages`, messages);
      return { invalidTokens: [] };
    },
  };
}
