import type { Photo } from '@quadside/core/media';
import type { ConditionPhotosInput, Order } from '@quadside/core/orders';
import type { SessionUser } from '../../accounts/sessions';
import type { Context } from '../../context';
import { attachPhotos, getUploadedPhotos } from '../../media/attachments';
import { type ActionScope, performAction } from './performAction';

/** Attaches a party's private uploads, for both parties and the campus's moderators to see. */
export async function attachEvidence(
  { transaction, order, role }: ActionScope,
  photoIds: string[],
): Promise<Photo[]> {
  const photos = await getUploadedPhotos(transaction, order[role].id, photoIds, 'private');
  await attachPhotos(transaction, order.id, photos, {
    viewerIds: [order.buyerId, order.sellerId],
    isVisibleToModerators: true,
  });
  return photos;
}

export function addConditionPhotos(
  context: Context,
  user: SessionUser,
  orderId: string,
  { stage, photoIds }: ConditionPhotosInput,
): Promise<Order> {
  return performAction(context, user, orderId, `add_${stage}_photos`, async (scope) => ({
    conditionPhotos: await attachEvidence(scope, photoIds),
  }));
}
