import { addCalendarDays } from '@quadside/core/common';
import type { ItemRequest } from '@quadside/core/requests';
import { useCampusFormat } from '../../hooks/useCampusFormat';
import { Pill, Row } from '../ui';

const URGENT_DAY_COUNT = 3;

/** The status, budget and wanted-by date of a request, as pills. */
export function RequestTerms({ request }: { request: ItemRequest }) {
  const { formatInlineDate, formatPrice, getToday } = useCampusFormat();
  const { status, maxBudgetCents, wantedBy } = request;
  const today = getToday();
  return (
    <Row wrap gap="sm">
      {status === 'closed' && <Pill tone="muted" icon="checkmark" label="Closed" />}
      {status === 'hidden' && <Pill tone="danger" icon="eye-off" label="Hidden by a moderator" />}
      <Pill
        tone="good"
        icon="wallet"
        label={maxBudgetCents === null ? 'Open budget' : `Up to ${formatPrice(maxBudgetCents)}`}
      />
      {wantedBy && status === 'open' && (
        <Pill
          tone={wantedBy <= addCalendarDays(today, URGENT_DAY_COUNT) ? 'warning' : 'brand'}
          icon="time"
          label={`Wanted by ${formatInlineDate(wantedBy)}`}
        />
      )}
    </Row>
  );
}
