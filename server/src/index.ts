// What an operator's own entry point needs in order to pass a `Payments` implementation in.
export type * from './payments/payments';
export { runEntryPoint, stopOnSignal } from './platform/entryPoint';
export { parseSettings } from './platform/settings';
export { startServer } from './startServer';
