import { getStackEnvironment, readStackAddress } from '../../../dev/stack/environment';
import { assertStackRunning } from '../../../dev/stack/prerequisites';

export default async function setUpEmulatorTests(): Promise<void> {
  const address = readStackAddress();
  await assertStackRunning(address);
  Object.assign(process.env, getStackEnvironment(address));
}
