import type { Context } from '../context';
import type { Registry } from '../registry';

export function registerSearch(_registry: Registry, _context: Context): void {}
