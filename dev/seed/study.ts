import type { SeedContext } from './types';

export async function seedStudy(_context: SeedContext): Promise<void> {}
