import {
  AppError,
  callableContracts,
  FUNCTIONS_REGION,
  type CallableName,
  type ErrorCode,
} from '@lamplight/domain';
import { HttpsError, onCall, type FunctionsErrorCode } from 'firebase-functions/https';
import { setGlobalOptions } from 'firebase-functions/options';
import { onSchedule } from 'firebase-functions/scheduler';
import { areas, sweeps } from './areas';
import type { Dependencies } from './dependencies';
import { invokeCallable } from './invokeCallable';

const SWEEP_TIMEOUT_SECONDS = 300;

const HTTPS_CODE_BY_ERROR_CODE: Partial<Record<ErrorCode, FunctionsErrorCode>> = {
  unauthenticated: 'unauthenticated',
  permission_denied: 'permission-denied',
  not_found: 'not-found',
  invalid_request: 'invalid-argument',
  rate_limited: 'resource-exhausted',
};

function toHttpsError({ code, message, details }: AppError): HttpsError {
  const httpsCode = HTTPS_CODE_BY_ERROR_CODE[code] ?? 'failed-precondition';
  return new HttpsError(httpsCode, message, { code, details });
}

function createCallable(dependencies: Dependencies, name: CallableName): unknown {
  return onCall(async ({ auth, data }) => {
    const identity = auth ? { uid: auth.uid, role: auth.token.role } : null;
    try {
      return await invokeCallable(dependencies, name, identity, data);
    } catch (error) {
      throw error instanceof AppError ? toHttpsError(error) : error;
    }
  });
}

/** Creates every deployable function, keyed by its name. */
export function createFunctions(dependencies: Dependencies): Record<string, unknown> {
  setGlobalOptions({ region: FUNCTIONS_REGION, memory: '512MiB' });

  const functions: Record<string, unknown> = {};
  for (const name of Object.keys(callableContracts) as CallableName[]) {
    functions[name] = createCallable(dependencies, name);
  }
  for (const [name, runSweep] of Object.entries(sweeps)) {
    functions[name] = onSchedule(
      { schedule: 'every 1 minutes', timeoutSeconds: SWEEP_TIMEOUT_SECONDS },
      () => runSweep(dependencies),
    );
  }
  for (const area of areas) {
    Object.assign(functions, area.createEndpoints?.(dependencies));
  }
  return functions;
}
