import type { Seed } from './seed';

export async function seedChat(_seed: Seed): Promise<void> {}
