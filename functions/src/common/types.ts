import type {
  callableContracts,
  CallableName,
  CallableRequest,
  CallableResponse,
  UserProfile,
} from '@lamplight/domain';
import type { Dependencies } from '../dependencies';

/** The verified claims of the caller's ID token. */
export interface Identity {
  uid: string;
  role?: string;
}

export interface AuthenticatedContext extends Dependencies {
  identity: Identity;
}

export interface CallerContext extends Dependencies {
  caller: UserProfile;
}

type HandlerContext<Access> = Access extends 'public'
  ? Dependencies
  : Access extends 'authenticated'
    ? AuthenticatedContext
    : CallerContext;

/** Receives a request that has passed its contract's access policy and schema. */
export type CallableHandler<Name extends CallableName> = (
  context: HandlerContext<(typeof callableContracts)[Name]['access']>,
  request: CallableRequest<Name>,
) => Promise<CallableResponse<Name>>;

/** Idempotent periodic work. Runs can overlap. */
export type Sweep = (dependencies: Dependencies) => Promise<void>;

export interface FunctionArea {
  callables: { [Name in CallableName]?: CallableHandler<Name> };
  sweeps?: Record<string, Sweep>;
  /** Creates the area's Firestore triggers and HTTP endpoints. */
  createEndpoints?: (dependencies: Dependencies) => Record<string, unknown>;
}
