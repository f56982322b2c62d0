import type { Context } from '../context';

/** Makes the open housing maps of `campusId` refetch their pins. */
export function emitHousingUpdate({ realtime }: Context, campusId: string): void {
  realtime.emit(`campus:${campusId}`, 'housing.update', {});
}
