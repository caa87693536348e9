import type { SeedContext } from './types';

export async function seedFees(_context: SeedContext): Promise<void> {}
