import type { ReportInput } from '@quadside/core/moderation';
import { useMutation } from '@tanstack/react-query';
import { safetyApi } from '../../services/api/safetyApi';

export function useCreateReport() {
  return useMutation({ mutationFn: (body: ReportInput) => safetyApi.createReport({ body }) });
}
