import { AppError } from '@lamplight/domain';
import type { LiveRoomProvider } from '../../../functions/src/classes/liveRoomProvider';
import { postJson } from '../postJson';
import { isSignatureValid } from '../signatures';
import type { FakeFunctionsContext } from '../types';
import { SIGNATURE_HEADER } from './protocol';
import { createToken } from './tokens';

export function createFakeLiveRoomProvider({ baseUrl }: FakeFunctionsContext): LiveRoomProvider {
  return {
    async openRoom(roomName) {
      await postJson(`${baseUrl}/rooms/${roomName}/open`, {});
    },

    createAccessToken: async grant => createToken(grant),

    async closeRoom(roomName) {
      await postJson(`${baseUrl}/rooms/${roomName}/close`, {});
    },

    async verifyRecordingCallback({ rawBody, headers }) {
      if (!isSignatureValid(rawBody, headers[SIGNATURE_HEADER])) {
        throw new AppError('permission_denied', `${SIGNATURE_HEADER} does not match the body`);
      }
      return JSON.parse(rawBody.toString());
    },
  };
}
