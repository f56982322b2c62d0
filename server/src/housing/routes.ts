import { housingEndpoints } from '@quadside/core/housing';
import type { Context } from '../context';
import type { Registry } from '../registry';
import { getHousing, listHousingInBounds, listHousingPins, listOwnHousing } from './browsing';
import { notifyExpiredHousing } from './expiry';
import { deleteHousing, saveHousing, setHousingStatus } from './posting';

export function registerHousing(registry: Registry, context: Context): void {
  registry.addRoute(housingEndpoints.listPins, ({ user, query }) =>
    listHousingPins(context, user, query),
  );
  registry.addRoute(housingEndpoints.listHousing, ({ user, query }) =>
    listHousingInBounds(context, user, query),
  );
  registry.addRoute(housingEndpoints.listOwnHousing, ({ user, query }) =>
    listOwnHousing(context, user, query.cursor),
  );
  registry.addRoute(housingEndpoints.getHousing, ({ user, params }) =>
    getHousing(context, user, params.id),
  );
  registry.addRoute(housingEndpoints.saveHousing, ({ user, params, body }) =>
    saveHousing(context, user, params.id, body),
  );
  registry.addRoute(housingEndpoints.setHousingStatus, ({ user, params, body }) =>
    setHousingStatus(context, user, params.id, body.status),
  );
  registry.addRoute(housingEndpoints.deleteHousing, ({ user, params }) =>
    deleteHousing(context, user, params.id),
  );

  registry.addSweep('notify_expired_housing', () => notifyExpiredHousing(context));
}
