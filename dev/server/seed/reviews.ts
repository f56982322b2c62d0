import type { Seed } from './seed';

export async function seedReviews(_seed: Seed): Promise<void> {}
