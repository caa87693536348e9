import type { SeedContext } from './types';

export async function seedDeletion(_context: SeedContext): Promise<void> {}
