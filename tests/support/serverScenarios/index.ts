import { callableContracts, type CallableName } from '@lamplight/domain';
import { sweeps } from '../../../functions/src/areas';
import { createEndpoints, endpointScenarios, sweepScenarios } from './background';
import { callableScenarios } from './callables';
import type { ScenarioContext } from './context';

export { callableScenarios } from './callables';
export { createBatchMembers, type Member, type ScenarioContext } from './context';
export { scenarioVendors } from './vendors';

/** The name of every deployed function: callables, sweeps, triggers and webhooks. */
export function listFunctionNames(dependencies: ScenarioContext['backend']): string[] {
  return Object.keys({ ...callableContracts, ...sweeps, ...createEndpoints(dependencies) });
}

/** Stores what one run of a deployed function needs, and returns the function that does the run. */
export async function prepareFunction(
  context: ScenarioContext,
  name: string,
): Promise<() => Promise<unknown>> {
  const { backend } = context;
  if (name in callableScenarios) {
    const callableName = name as CallableName;
    const [caller, request] = await callableScenarios[callableName].prepare(context);
    return () => backend.invokeAs(caller, callableName, request);
  }
  const prepareSweep = sweepScenarios[name];
  if (prepareSweep) {
    await prepareSweep(context);
    return () => backend.runSweep(name);
  }
  const prepareEndpoint = endpointScenarios[name];
  if (prepareEndpoint) {
    return prepareEndpoint(context);
  }
  throw new Error(`function ${name} has no entry in tests/support/serverScenarios`);
}
