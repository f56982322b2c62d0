import { requestEndpoints } from '@quadside/core/requests';
import type { Context } from '../context';
import type { Registry } from '../registry';
import { closeRequest, saveRequest } from './editing';
import { listRequestMatches, notifyNewMatches } from './matches';
import { getRequest, listRequests } from './queries';

export function registerRequests(registry: Registry, context: Context): void {
  registry.addRoute(requestEndpoints.listRequests, ({ user, query }) =>
    listRequests(context, user, query),
  );
  registry.addRoute(requestEndpoints.getRequest, ({ user, params }) =>
    getRequest(context, user, params.id),
  );
  registry.addRoute(requestEndpoints.saveRequest, ({ user, params, body }) =>
    saveRequest(context, user, params.id, body),
  );
  registry.addRoute(requestEndpoints.closeRequest, ({ user, params }) =>
    closeRequest(context, user, params.id),
  );
  registry.addRoute(requestEndpoints.listRequestMatches, ({ user, params }) =>
    listRequestMatches(context, user, params.id),
  );
  registry.addSweep('notify_request_matches', () => notifyNewMatches(context));
}
