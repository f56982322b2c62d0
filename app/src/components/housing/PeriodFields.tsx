import type { CalendarDate } from '@quadside/core/common';
import { findTerm, listUpcomingTerms } from '@quadside/core/housing';
import { useController, useFormContext } from 'react-hook-form';
import { useCampusFormat } from '../../hooks/useCampusFormat';
import { DateField, Field } from '../form';
import { Chip, Row } from '../ui';

interface PeriodValues {
  startDate: CalendarDate | null;
  endDate: CalendarDate | null;
}

/** The term shortcuts and the `startDate` and `endDate` fields of the enclosing `FormProvider`. */
export function PeriodFields({ isFilter = false }: { isFilter?: boolean }) {
  const today = useCampusFormat().getToday();
  const { control } = useFormContext<PeriodValues>();
  const start = useController({ control, name: 'startDate', rules: { deps: 'endDate' } });
  const end = useController({ control, name: 'endDate' });
  const { value: startDate, onChange: setStartDate } = start.field;
  const { value: endDate, onChange: setEndDate } = end.field;
  const selectedTerm = findTerm(today, { startDate, endDate });

  return (
    <>
      <Field label="Term">
        <Row role="radiogroup" aria-label="Term" wrap gap="sm">
          {listUpcomingTerms(today).map((term) => (
            <Chip
              key={term.name}
              label={term.name}
              isSelected={term.name === selectedTerm?.name}
              onPress={() => {
                setStartDate(term.startDate);
                setEndDate(term.endDate);
              }}
            />
          ))}
        </Row>
      </Field>
      <DateField
        label="Start date"
        placeholder={isFilter ? 'Any date' : undefined}
        value={startDate}
        onChange={setStartDate}
        onClear={isFilter ? () => setStartDate(null) : undefined}
        error={start.fieldState.error?.message}
      />
      <DateField
        label="End date"
        placeholder={isFilter ? 'Any date' : 'No end date'}
        value={endDate}
        minDate={startDate && startDate > today ? startDate : today}
        onChange={setEndDate}
        onClear={() => setEndDate(null)}
        error={end.fieldState.error?.message}
      />
    </>
  );
}
