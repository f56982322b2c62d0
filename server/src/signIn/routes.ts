import type { Context } from '../context';
import type { Registry } from '../registry';

export function registerSignIn(_registry: Registry, _context: Context): void {}
