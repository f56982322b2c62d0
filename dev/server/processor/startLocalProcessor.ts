import type { Payments } from '@quadside/server/payments/payments';
import type { ServiceAddress } from '../serviceAddress';

export type LocalProcessor = Awaited<ReturnType<typeof startLocalProcessor>>;

export async function startLocalProcessor(_address: ServiceAddress, _databaseUrl: string) {
  return { payments: undefined as Payments | undefined, stop: async () => {} };
}
