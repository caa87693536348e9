import type { SeedContext } from './types';

export async function seedTests(_context: SeedContext): Promise<void> {}
