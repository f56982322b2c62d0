import { zodResolver } from '@hookform/resolvers/zod';
import { MEETUP_SPOT_MAX_LENGTH, type MeetupPlan } from '@quadside/core/chat';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { type MeetupTarget, useProposeMeetup } from '../../hooks/chat/useMeetups';
import { useAccount } from '../../hooks/useAccount';
import { useCampusFormat } from '../../hooks/useCampusFormat';
import { getServerTime } from '../../services/serverClock';
import { spacing } from '../../theme';
import {
  applyServerErrors,
  DateField,
  FormTextField,
  omitFieldError,
  SubmitButton,
  TimeField,
} from '../form';
import { Chip, ChipRow, Column, Sheet } from '../ui';
import { createMeetupFormSchema, getMeetupFormDefaults } from './meetupForm';

interface MeetupSheetProps {
  target: MeetupTarget;
  plan: MeetupPlan;
  onClose(): void;
}

/** The sheet is open while it is mounted. */
export function MeetupSheet({ target, plan, onClose }: MeetupSheetProps) {
  const { timeZone } = useAccount().campus;
  const { getToday } = useCampusFormat();
  const proposeMeetup = useProposeMeetup(target);
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(createMeetupFormSchema(timeZone)),
    defaultValues: getMeetupFormDefaults(plan, getServerTime(), timeZone),
  });
  const date = useController({ control, name: 'date', rules: { deps: 'time' } });
  const time = useController({ control, name: 'time' });
  const spot = useController({ control, name: 'spot' });

  const submitProposal = handleSubmit((proposal) =>
    proposeMeetup
      .mutateAsync(proposal)
      .then(onClose, (error: unknown) => applyServerErrors(error, setError, { startsAt: 'time' })),
  );

  return (
    <Sheet
      isOpen
      title={`Plan the ${plan.purpose}`}
      onClose={onClose}
      footer={
        <SubmitButton
          label="Suggest meet-up"
          offlineLabel="Reconnect to send"
          error={omitFieldError(proposeMeetup.error)}
          isLoading={proposeMeetup.isPending}
          onPress={submitProposal}
        />
      }
    >
      <DateField
        label="Day"
        minDate={getToday()}
        value={date.field.value}
        onChange={date.field.onChange}
        error={date.fieldState.error?.message}
      />
      <TimeField
        label="Time"
        value={time.field.value}
        onChange={time.field.onChange}
        error={time.fieldState.error?.message}
      />
      <Column gap="sm">
        <FormTextField
          control={control}
          name="spot"
          label="Spot"
          readOnly={!plan.allowsCustomSpot}
          maxLength={MEETUP_SPOT_MAX_LENGTH}
        />
        <View role="radiogroup" aria-label="Suggested spots" style={styles.spots}>
          <ChipRow>
            {plan.suggestedSpots.map((label) => (
              <Chip
                key={label}
                label={label}
                icon="location-outline"
                isSelected={label === spot.field.value}
                onPress={() => spot.field.onChange(label)}
              />
            ))}
          </ChipRow>
        </View>
      </Column>
    </Sheet>
  );
}

const styles = StyleSheet.create({ spots: { marginHorizontal: -spacing.lg } });
