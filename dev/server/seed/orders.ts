import type { Seed } from './seed';

export async function seedOrders(_seed: Seed): Promise<void> {}
