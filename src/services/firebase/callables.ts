import {
  SECOND_MS,
  type CallableInput,
  type CallableName,
  type CallableResponse,
} from '@lamplight/domain';
import { httpsCallable } from 'firebase/functions';
import type { FirebaseClient } from './client';
import { mapErrors } from './errors';

const CALLABLE_TIMEOUT_MS = 60 * SECOND_MS;

export type CallFunction = <Name extends CallableName>(
  name: Name,
  input: CallableInput<Name>,
) => Promise<CallableResponse<Name>>;

export function createFunctionCaller({ functions }: FirebaseClient): CallFunction {
  return async <Name extends CallableName>(name: Name, input: CallableInput<Name>) => {
    const callable = httpsCallable<CallableInput<Name>, CallableResponse<Name>>(functions, name, {
      timeout: CALLABLE_TIMEOUT_MS,
    });
    const result = await mapErrors(callable(input));
    return result.data;
  };
}
