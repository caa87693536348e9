import type { SeedContext } from './types';

export async function seedAccounts(_context: SeedContext): Promise<void> {}
