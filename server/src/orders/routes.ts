import type { Context } from '../context';
import type { Registry } from '../registry';

export function registerOrders(_registry: Registry, _context: Context): void {}
