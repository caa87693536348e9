import type { SeedContext } from './types';

export async function seedClasses(_context: SeedContext): Promise<void> {}
