import {
  AppError,
  callableContracts,
  type CallableAccess,
  type CallableName,
  type CallableResponse,
} from '@lamplight/domain';
import { callableHandlers } from './areas';
import { authorizeCaller } from './common/authorization';
import type { AuthenticatedContext, CallerContext, Identity } from './common/types';
import type { Dependencies } from './dependencies';

type Context = Dependencies | AuthenticatedContext | CallerContext;

async function createContext(
  dependencies: Dependencies,
  access: CallableAccess,
  identity: Identity | null,
): Promise<Context> {
  if (access === 'public') {
    return dependencies;
  }
  if (identity === null) {
    throw new AppError('unauthenticated', 'the request has no ID token');
  }
  if (access === 'authenticated') {
    return { ...dependencies, identity };
  }
  return {
    ...dependencies,
    caller: await authorizeCaller(dependencies.firestore, identity, access),
  };
}

/** Enforces the callable's access policy and request schema, then runs its handler. */
export async function invokeCallable<Name extends CallableName>(
  dependencies: Dependencies,
  name: Name,
  identity: Identity | null,
  data: unknown,
): Promise<CallableResponse<Name>> {
  const { access, requestSchema } = callableContracts[name];
  const context = await createContext(dependencies, access, identity);

  const request = requestSchema.safeParse(data);
  if (!request.success) {
    const issues = request.error.issues.map(issue => `${issue.path.join('.')}: ${issue.message}`);
    throw new AppError('invalid_request', `invalid ${name} request: ${issues.join('; ')}`);
  }

  // TypeScript cannot correlate the contract and the handler that one `name` selects.
  const handler = callableHandlers[name] as (
    context: Context,
    request: unknown,
  ) => Promise<CallableResponse<Name>>;
  return handler(context, request.data);
}
