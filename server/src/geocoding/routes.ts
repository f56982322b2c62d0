import { geocodingEndpoints } from '@quadside/core/geocoding';
import type { Context } from '../context';
import type { Registry } from '../registry';
import { geocodeAddress } from './geocoder';

export function registerGeocoding(registry: Registry, context: Context): void {
  registry.addRoute(geocodingEndpoints.geocodeAddress, ({ user, query }) =>
    geocodeAddress(context, user.campusId, query.text),
  );
}
