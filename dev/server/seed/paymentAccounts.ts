import type { Seed } from './seed';

export async function seedPaymentAccounts(_seed: Seed): Promise<void> {}
