import { formatDateTime } from '@quadside/core/common';
import { useAccount } from '../useAccount';
import { useCampusFormat } from '../useCampusFormat';

/** Returns the campus formatters, with one for deadlines. */
export function useOrderFormat() {
  const { timeZone } = useAccount().campus;
  return {
    ...useCampusFormat(),
    /** Formats the last instant before `deadlineAt`, so that midnight reads as 11:59 pm. */
    formatDeadline: (deadlineAt: string | null) =>
      deadlineAt ? formatDateTime(new Date(Date.parse(deadlineAt) - 1), timeZone) : '',
  };
}

export type OrderFormat = ReturnType<typeof useOrderFormat>;
