import { initializeApp, type App } from 'firebase-admin/app';
import { PROJECT_ID, type StackAddress } from '../addresses';
import { getStackEnvironment } from './environment';

export function createAdminApp(address: StackAddress, projectId = PROJECT_ID): App {
  // The Admin SDK takes the emulators' addresses only from the environment.
  Object.assign(process.env, getStackEnvironment(address));
  return initializeApp({ projectId }, projectId);
}
