import type { Seed } from './seed';

export async function seedListings(_seed: Seed): Promise<void> {}
