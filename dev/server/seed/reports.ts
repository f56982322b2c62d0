import type { Seed } from './seed';

export async function seedReports(_seed: Seed): Promise<void> {}
