import { onDocumentUpdated } from 'firebase-functions/firestore';
import type { FunctionArea } from '../common/types';
import { createProfile } from './createProfile';
import { requestCode, verifyCode } from './phoneSignIn';
import { propagateName } from './propagateName';

export const accountArea: FunctionArea = {
  callables: {
    getServerTime: async ({ getCurrentTime }) => ({ serverTime: getCurrentTime() }),
    requestCode,
    verifyCode,
    createProfile,
  },
  createEndpoints: dependencies => ({
    propagateName: onDocumentUpdated('users/{userId}', async ({ data, params }) => {
      if (data?.before.get('name') !== data?.after.get('name')) {
        await propagateName(dependencies, params.userId);
      }
    }),
  }),
};
