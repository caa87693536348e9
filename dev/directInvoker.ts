import type { CallableInput, CallableName, CallableResponse } from '@lamplight/domain';
import type { Identity } from '../functions/src/common/types';
import type { Dependencies } from '../functions/src/dependencies';
import { invokeCallable } from '../functions/src/invokeCallable';

/** Runs a callable in this process as `user`, or signed out when `user` is null. */
export type InvokeAs = <Name extends CallableName>(
  user: { id: string; role?: string } | null,
  name: Name,
  input: CallableInput<Name>,
) => Promise<CallableResponse<Name>>;

export function createDirectInvoker(dependencies: Dependencies): InvokeAs {
  return (user, name, input) => {
    const identity: Identity | null = user && { uid: user.id, role: user.role };
    return invokeCallable(dependencies, name, identity, input);
  };
}
