import type { MeetSpot } from '@quadside/core/campuses';
import type { Coordinates } from '@quadside/core/common';
import { MEET_LABEL_MAX_LENGTH } from '@quadside/core/listings';
import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { type ListingForm, useFormPricing } from '../../../hooks/listings/useListingForm';
import { useAccount } from '../../../hooks/useAccount';
import { Field, FormTextField } from '../../form';
import { MapPointPicker } from '../../map';
import { Banner, Card, Chip, Row, SectionTitle } from '../../ui';
import { ListingSummary } from '../ListingSummary';

const COLLAPSED_SPOT_COUNT = 4;

export function MeetUpStep({ form }: { form: ListingForm }) {
  const { control } = form;
  const { meetSpots } = useAccount().campus;
  const { unitPriceCents, needsPayoutSetup } = useFormPricing(form);
  const { field: point, fieldState } = useController({ control, name: 'meetPoint' });
  const label = useWatch({ control, name: 'meetLabel' });
  const [isExpanded, setIsExpanded] = useState(false);

  const namedSpot = meetSpots.find(
    ({ lat, lng }) => lat === point.value?.lat && lng === point.value.lng,
  );
  const visibleSpots = meetSpots.filter(
    (spot, index) => isExpanded || index < COLLAPSED_SPOT_COUNT || spot === namedSpot,
  );

  function selectSpot({ lat, lng, label }: MeetSpot) {
    point.onChange({ lat, lng });
    form.setValue('meetLabel', label, { shouldDirty: true });
  }

  const movePin = (coordinates: Coordinates) =>
    selectSpot({ ...coordinates, label: namedSpot ? '' : label });

  return (
    <>
      <Card>
        <ListingSummary listing={{ ...form.getValues(), unitPriceCents }} />
      </Card>
      {needsPayoutSetup && (
        <Banner
          icon="wallet-outline"
          title="Set up payouts before you publish"
          message="You only do it once. Your listing will be waiting here."
        />
      )}
      <Card>
        <SectionTitle icon="location-outline" title="Where will you meet?" />
        <Field label="Public spots on campus" error={fieldState.error?.message}>
          <Row wrap gap="sm">
            {visibleSpots.map((spot) => (
              <Chip
                key={spot.label}
                label={spot.label}
                isSelected={spot === namedSpot}
                onPress={() => selectSpot(spot)}
              />
            ))}
            {visibleSpots.length < meetSpots.length && (
              <Chip icon="chevron-down" label="More spots" onPress={() => setIsExpanded(true)} />
            )}
          </Row>
        </Field>
        <Field label="Or tap anywhere on the map">
          <MapPointPicker point={point.value} onChange={movePin} height={180} />
        </Field>
        {point.value && !namedSpot && (
          <FormTextField
            control={control}
            name="meetLabel"
            label="Name of the spot"
            hint="Everyone on campus can see it, so leave out your address."
            placeholder="A corner, a café or a building"
            maxLength={MEET_LABEL_MAX_LENGTH}
          />
        )}
      </Card>
    </>
  );
}
