import type { SeedContext } from './types';

export async function seedNotifications(_context: SeedContext): Promise<void> {}
