import type { SeedContext } from './types';

export async function seedPerformance(_context: SeedContext): Promise<void> {}
