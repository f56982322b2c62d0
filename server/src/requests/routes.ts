import type { Context } from '../context';
import type { Registry } from '../registry';

export function registerRequests(_registry: Registry, _context: Context): void {}
