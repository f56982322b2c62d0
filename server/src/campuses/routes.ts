import { campusEndpoints } from '@quadside/core/campuses';
import type { Context } from '../context';
import type { Registry } from '../registry';
import { listActiveCampuses } from './campuses';

export function registerCampuses(registry: Registry, context: Context): void {
  registry.addRoute(campusEndpoints.listCampuses, () => listActiveCampuses(context));
}
