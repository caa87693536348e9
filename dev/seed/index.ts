import type { Dependencies } from '../../functions/src/dependencies';
import { createClock } from '../clock';
import { createDirectInvoker } from '../directInvoker';
import { seedAccounts } from './accounts';
import { seedParents } from './parents';
import { seedTests } from './tests';
import { seedAuthoring } from './authoring';
import { seedPerformance } from './performance';
import { seedClasses } from './classes';
import { seedStudy } from './study';
import { seedFees } from './fees';
import { seedChat } from './chat';
import { seedNotifications } from './notifications';
import { seedDeletion } from './deletion';
import { createRandomSource } from './random';

/** In dependency order. */
const SEED_STEPS = [
  seedAccounts,
  seedParents,
  seedTests,
  seedAuthoring,
  seedPerformance,
  seedClasses,
  seedStudy,
  seedFees,
  seedChat,
  seedNotifications,
  seedDeletion,
];

export async function seedDatabase(baseDependencies: Dependencies): Promise<void> {
  const now = Date.now();
  for (const [stepIndex, runStep] of SEED_STEPS.entries()) {
    const clock = createClock(now);
    const dependencies = { ...baseDependencies, getCurrentTime: clock.getTime };
    await runStep({
      ...dependencies,
      now,
      clock,
      random: createRandomSource(stepIndex),
      invokeAs: createDirectInvoker(dependencies),
    });
  }
}
