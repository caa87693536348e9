import type { SeedContext } from './types';

export async function seedParents(_context: SeedContext): Promise<void> {}
