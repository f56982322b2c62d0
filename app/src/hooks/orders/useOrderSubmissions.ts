import type {
  ConditionPhotosInput,
  DamageInput,
  DisputeInput,
  StatementInput,
} from '@quadside/core/orders';
import { ordersApi } from '../../services/api/ordersApi';
import { useOrderMutation } from './useOrderMutation';

export function useConfirmPickup(id: string) {
  return useOrderMutation((code: string) =>
    ordersApi.confirmPickup({ params: { id }, body: { code } }),
  );
}

export function useOpenDispute(id: string) {
  return useOrderMutation((body: DisputeInput) => ordersApi.openDispute({ params: { id }, body }));
}

export function useAnswerDispute(id: string) {
  return useOrderMutation((body: StatementInput) =>
    ordersApi.answerDispute({ params: { id }, body }),
  );
}

export function useReportDamage(id: string) {
  return useOrderMutation((body: DamageInput) => ordersApi.reportDamage({ params: { id }, body }));
}

export function useAddConditionPhotos(id: string) {
  return useOrderMutation((body: ConditionPhotosInput) =>
    ordersApi.addConditionPhotos({ params: { id }, body }),
  );
}
