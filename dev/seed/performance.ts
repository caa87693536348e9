import { updatePerformance } from '../../functions/src/performance/updatePerformance';
import type { SeedContext } from './types';

export function seedPerformance(context: SeedContext): Promise<void> {
  return updatePerformance(context);
}
