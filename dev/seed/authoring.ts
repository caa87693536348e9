import type { SeedContext } from './types';

export async function seedAuthoring(_context: SeedContext): Promise<void> {}
