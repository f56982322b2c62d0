import { registerAccounts } from './accounts/routes';
import { registerCampuses } from './campuses/routes';
import { registerChat } from './chat/routes';
import { registerGeocoding } from './geocoding/routes';
import { registerHousing } from './housing/routes';
import { registerLegal } from './legal/routes';
import { registerListings } from './listings/routes';
import { registerMedia } from './media/routes';
import { registerModeration } from './moderation/routes';
import { registerNotifications } from './notifications/routes';
import { registerOrders } from './orders/routes';
import { registerPayments } from './payments/routes';
import { registerPersonalData } from './personalData/routes';
import { registerRequests } from './requests/routes';
import { registerReviews } from './reviews/routes';
import { registerSearch } from './search/routes';
import { registerSignIn } from './signIn/routes';
import type { Context } from './context';
import type { Registry } from './registry';

export function registerFeatures(registry: Registry, context: Context): void {
  registerAccounts(registry, context);
  registerSignIn(registry, context);
  registerLegal(registry, context);
  registerCampuses(registry, context);
  registerGeocoding(registry, context);
  registerMedia(registry, context);
  registerListings(registry, context);
  registerSearch(registry, context);
  registerOrders(registry, context);
  registerPayments(registry, context);
  registerChat(registry, context);
  registerHousing(registry, context);
  registerRequests(registry, context);
  registerReviews(registry, context);
  registerModeration(registry, context);
  registerNotifications(registry, context);
  registerPersonalData(registry, context);
}
