import type { SeedContext } from './types';

export async function seedChat(_context: SeedContext): Promise<void> {}
