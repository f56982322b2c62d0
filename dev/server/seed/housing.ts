import type { Seed } from './seed';

export async function seedHousing(_seed: Seed): Promise<void> {}
