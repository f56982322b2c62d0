import {
  addCalendarDays,
  countDays,
  type DateRange,
  formatCount,
  formatDateRange,
} from '@quadside/core/common';
import { MAX_BOOKING_LEAD_DAYS } from '@quadside/core/orders';
import type { SearchCriteria } from '@quadside/core/search';
import { useState } from 'react';
import { useCampusFormat } from '../../hooks/useCampusFormat';
import { DateRangeCalendar } from '../calendar';
import { Button, Chip, Row, Sheet, Text } from '../ui';

interface RentalDatesChipProps {
  criteria: SearchCriteria;
  onChange(dates: Partial<DateRange>): void;
}

/** Opens the "free on these dates" filter. */
export function RentalDatesChip({
  criteria: { startDate, endDate },
  onChange,
}: RentalDatesChipProps) {
  const today = useCampusFormat().getToday();
  const [isOpen, setIsOpen] = useState(false);
  const [range, setRange] = useState<DateRange | null>(null);

  function openSheet() {
    setRange(startDate && endDate ? { startDate, endDate } : null);
    setIsOpen(true);
  }

  function applyRange(nextRange: DateRange | null) {
    setIsOpen(false);
    onChange({ startDate: nextRange?.startDate, endDate: nextRange?.endDate });
  }

  return (
    <>
      <Chip icon="calendar-outline" label="Dates" onPress={openSheet} />
      <Sheet
        isOpen={isOpen}
        title="Free on these dates"
        onClose={() => setIsOpen(false)}
        footer={
          <Row gap="sm">
            <Button variant="tinted" label="Any dates" onPress={() => applyRange(null)} />
            <Button grow label="Show rentals" disabled={!range} onPress={() => applyRange(range)} />
          </Row>
        }
      >
        <Text aria-live="polite" color={range ? 'text' : 'muted'}>
          {range
            ? `${formatDateRange(range)} · ${formatCount(countDays(range), 'day')}`
            : 'Tap your first day, then your last.'}
        </Text>
        <DateRangeCalendar
          range={range}
          onChange={setRange}
          minDate={today}
          maxDate={addCalendarDays(today, MAX_BOOKING_LEAD_DAYS)}
        />
      </Sheet>
    </>
  );
}
