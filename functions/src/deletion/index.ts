import type { FunctionArea } from '../common/types';
import { completeDeletion } from './completeDeletion';
import { requestDeletion, withdrawDeletionRequest } from './requests';

export const deletionArea: FunctionArea = {
  callables: { requestDeletion, withdrawDeletionRequest, completeDeletion },
};
