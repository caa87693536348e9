import { deleteApp } from 'firebase-admin/app';
import { PROJECT_ID } from '../../dev/addresses';
import { createClock, type Clock } from '../../dev/clock';
import { createDirectInvoker, type InvokeAs } from '../../dev/directInvoker';
import { createDevDependencies } from '../../dev/fakes/functions';
import { createAdminApp } from '../../dev/stack/adminApp';
import { readStackAddress } from '../../dev/stack/environment';
import { sweeps } from '../../functions/src/areas';
import type { Dependencies } from '../../functions/src/dependencies';
import { createFactories, type Factories } from './factories';
import { clearProject, createUniqueId } from './testProject';

/** The server code, running in this process against the emulators. */
export interface Backend extends Dependencies, Factories {
  projectId: string;
  invokeAs: InvokeAs;
  runSweep(name: string): Promise<void>;
  close(): Promise<void>;
}

export interface IsolatedBackend extends Backend {
  /** Drives `getCurrentTime`. Rules and server timestamps still use the real time. */
  clock: Clock;
}

function createBackend(projectId: string, overrides: Partial<Dependencies>): Backend {
  const address = readStackAddress();
  const app = createAdminApp(address, projectId);
  const dependencies = { ...createDevDependencies(app, address), ...overrides };
  return {
    ...dependencies,
    ...createFactories(dependencies),
    projectId,
    invokeAs: createDirectInvoker(dependencies),
    runSweep(name) {
      const runSweep = sweeps[name];
      if (!runSweep) {
        throw new Error(`name must be one of [${Object.keys(sweeps)}], received ${name}`);
      }
      return runSweep(dependencies);
    },
    async close() {
      await dependencies.firestore.terminate();
      await deleteApp(app);
    },
  };
}

/** Shares its data with the preview, the triggers and the dev server's sweeps. */
export function createStackBackend(): Backend {
  return createBackend(PROJECT_ID, {});
}

/** Has a project ID of its own, so no trigger, scheduled sweep or other test touches its data. */
export function createIsolatedBackend(overrides: Partial<Dependencies> = {}): IsolatedBackend {
  const clock = createClock(Date.now());
  const projectId = createUniqueId('demo-test');
  const backend = createBackend(projectId, { getCurrentTime: clock.getTime, ...overrides });
  return {
    ...backend,
    clock,
    async close() {
      await backend.close();
      await clearProject(projectId);
    },
  };
}
