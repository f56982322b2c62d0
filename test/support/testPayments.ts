import { DAY_MS } from '@quadside/core/common';
import type { TransferKind } from '@quadside/core/payments';
import type { Payments } from '@quadside/server/payments/payments';
import { createProcessor } from '../../dev/server/processor/processor';

type PaymentsMethod = keyof Payments;

/** `fail` rejects before the processor acts. `lose_reply` rejects after it has acted. */
type Fault = 'fail' | 'lose_reply';

type Interceptor = (performCall: () => Promise<unknown>) => Promise<unknown>;

const INTERCEPTOR_BY_FAULT: Record<Fault, Interceptor> = {
  fail: () => Promise.reject(new Error('Scripted fault: the processor is unavailable')),
  async lose_reply(performCall) {
    await performCall();
    throw new Error('Scripted fault: the reply was lost');
  },
};

function createSignal() {
  let resolve = () => {};
  const promise = new Promise<void>((resolvePromise) => (resolve = resolvePromise));
  return { promise, resolve };
}

function sumCents(records: { cents: number }[]): number {
  return records.reduce((total, { cents }) => total + cents, 0);
}

export type TestPayments = ReturnType<typeof createTestPayments>;

/** Returns an in-memory `Payments`, with methods that script its faults and read its records. */
export function createTestPayments({ slowCardDelayMs = DAY_MS } = {}) {
  const processor = createProcessor({ pagesUrl: 'https://processor.test', slowCardDelayMs });
  const { intentById, transferByKey } = processor.records;
  let scriptedCalls: { method: PaymentsMethod; intercept: Interceptor }[] = [];
  let chooseFault: ((method: PaymentsMethod) => Fault | undefined) | undefined;

  function dequeueInterceptor(method: PaymentsMethod): Interceptor | undefined {
    const index = scriptedCalls.findIndex((call) => call.method === method);
    if (index >= 0) return scriptedCalls.splice(index, 1)[0]?.intercept;
    const fault = chooseFault?.(method);
    return fault && INTERCEPTOR_BY_FAULT[fault];
  }

  const payments = { ...processor.payments };
  for (const method of Object.keys(payments) as PaymentsMethod[]) {
    Reflect.set(payments, method, (...args: unknown[]) => {
      const performCall = () => Reflect.apply(processor.payments[method], undefined, args);
      const intercept = dequeueInterceptor(method);
      return intercept ? intercept(performCall) : performCall();
    });
  }

  const listIntents = (orderId: string) =>
    [...intentById.values()]
      .filter((intent) => intent.orderId === orderId)
      .map(({ id }) => processor.readIntent(id));

  return {
    ...payments,
    addCard: processor.addCard,
    enablePayouts: processor.enablePayouts,

    /** Applies `fault` to the next `callCount` calls of `method`. */
    scriptFault(method: PaymentsMethod, fault: Fault, callCount = 1) {
      const call = { method, intercept: INTERCEPTOR_BY_FAULT[fault] };
      scriptedCalls.push(...Array.from({ length: callCount }, () => call));
    },

    /** Asks `policy` for the fault of every call that has none scripted. */
    setFaultPolicy(policy: typeof chooseFault) {
      chooseFault = policy;
    },

    clearFaults() {
      scriptedCalls = [];
      chooseFault = undefined;
    },

    /** Blocks the next call of `method` until `release()`. `reached` resolves once it blocks. */
    hangNextCall(method: PaymentsMethod, when: 'before_acting' | 'after_acting' = 'before_acting') {
      const [arrival, release] = [createSignal(), createSignal()];
      async function waitForRelease() {
        arrival.resolve();
        await release.promise;
      }
      scriptedCalls.push({
        method,
        intercept: (performCall) =>
          when === 'before_acting'
            ? waitForRelease().then(performCall)
            : performCall().finally(waitForRelease),
      });
      return { reached: arrival.promise, release: release.resolve };
    },

    /** Makes the `processing` payment of `orderId` succeed now. */
    async settleSlowPayment(orderId: string) {
      for (const intent of listIntents(orderId)) {
        if (intent.status === 'processing')
          await intentById.set(intent.id, { ...intent, settlesAtMs: 0 });
      }
    },

    /** Returns what the processor itself has recorded for `orderId`. */
    getOrderRecord(orderId: string) {
      const intents = listIntents(orderId);
      const charges = intents.filter(({ status }) => status === 'succeeded');
      const transfers = [...transferByKey.values()].filter((record) => record.orderId === orderId);
      const sumTransfers = (kind: TransferKind) =>
        sumCents(transfers.filter((transfer) => transfer.kind === kind));
      return {
        intents,
        transfers,
        chargeCount: charges.length,
        chargedCents: sumCents(charges),
        refundedCents: sumTransfers('refund'),
        paidOutCents: sumTransfers('payout'),
      };
    },
  };
}
