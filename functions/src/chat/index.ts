import { isDeepStrictEqual } from 'node:util';
import { onDocumentCreated, onDocumentUpdated } from 'firebase-functions/firestore';
import type { FunctionArea } from '../common/types';
import { handleNewMessage } from './handleNewMessage';
import { markThreadRead } from './markThreadRead';
import { MEMBER_PROFILE_FIELDS, refreshThreadMembers } from './threadMembers';

export const chatArea: FunctionArea = {
  callables: { markThreadRead },
  createEndpoints: dependencies => ({
    onMessageCreated: onDocumentCreated(
      { document: 'messages/{messageId}', retry: true },
      ({ params }) => handleNewMessage(dependencies, params.messageId),
    ),
    onChatMemberUpdated: onDocumentUpdated(
      { document: 'users/{userId}', retry: true },
      async ({ data, params }) => {
        const hasChanged = MEMBER_PROFILE_FIELDS.some(
          field => !isDeepStrictEqual(data?.before.get(field), data?.after.get(field)),
        );
        if (hasChanged) {
          await refreshThreadMembers(dependencies, params.userId);
        }
      },
    ),
  }),
};
