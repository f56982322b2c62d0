import type { Seed } from './seed';

export async function seedSearches(_seed: Seed): Promise<void> {}
