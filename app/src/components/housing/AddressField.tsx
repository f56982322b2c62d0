import type { Coordinates } from '@quadside/core/common';
import {
  type GeocodedAddress,
  isPinOffsetAllowed,
  MAX_PIN_OFFSET_METRES,
  PIN_OFFSET_MESSAGE,
  selectAddress,
} from '@quadside/core/geocoding';
import { useState } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { Keyboard, View } from 'react-native';
import { useGeocoding } from '../../hooks/housing/useGeocoding';
import { TextField } from '../form';
import { MapPointPicker, MapPreview } from '../map';
import { ErrorBanner, ListRow, Text } from '../ui';
import type { HousingFormValues } from './housingForm';

function ApproximatePin({ match }: { match: GeocodedAddress }) {
  const { value: pin, onChange } = useController<HousingFormValues, 'pin'>({ name: 'pin' }).field;
  const [isTapOutOfRange, setIsTapOutOfRange] = useState(false);

  function movePin(point: Coordinates) {
    const isAllowed = isPinOffsetAllowed(match, point);
    setIsTapOutOfRange(!isAllowed);
    if (isAllowed) onChange(point);
  }

  return (
    <>
      <MapPointPicker point={pin ?? match} onChange={movePin} />
      <Text aria-live="polite" variant="small" color={isTapOutOfRange ? 'danger' : 'muted'}>
        {isTapOutOfRange
          ? PIN_OFFSET_MESSAGE
          : `This pin is approximate. Tap the map to move it by up to ${MAX_PIN_OFFSET_METRES} m.`}
      </Text>
    </>
  );
}

/** The address input of the housing form, with its suggestions or its pin. */
export function AddressField() {
  const { control, setValue } = useFormContext<HousingFormValues>();
  const { field, fieldState } = useController({ control, name: 'address' });
  const { ref, value: text, onChange } = field;
  const placeId = useWatch({ control, name: 'placeId' }) ?? null;
  const [isFocused, setIsFocused] = useState(false);
  const geocoding = useGeocoding(text);

  const result = geocoding.result && selectAddress(geocoding.result, placeId);
  const match = result?.isMatch ? result.match : undefined;
  const refusal = result?.isMatch === false ? result : undefined;
  // Unfinished text is not an error, so the reason waits until the field loses focus.
  const isRefusalShown = geocoding.isCurrent && !isFocused && refusal?.suggestions.length === 0;

  function changeAddress(address: string, newPlaceId: string | null = null) {
    setValue('placeId', newPlaceId);
    setValue('pin', null);
    onChange(address);
  }

  function selectSuggestion(suggestion: GeocodedAddress) {
    changeAddress(suggestion.address, suggestion.placeId);
    Keyboard.dismiss();
  }

  return (
    <>
      <TextField
        ref={ref}
        label="Address"
        placeholder="Number, street and unit"
        hint="Other students will see this address."
        autoCapitalize="words"
        autoComplete="street-address"
        autoCorrect={false}
        value={text}
        onChangeText={(address) => changeAddress(address)}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        error={fieldState.error?.message ?? (isRefusalShown ? refusal.reason : undefined)}
      />
      <ErrorBanner error={geocoding.error} />
      {refusal && refusal.suggestions.length > 0 && (
        <View>
          <Text aria-live="polite" variant="smallLabel">
            Did you mean
          </Text>
          {refusal.suggestions.map((suggestion) => (
            <ListRow
              key={suggestion.placeId}
              icon="location-outline"
              title={suggestion.address}
              hasChevron={false}
              onPress={() => selectSuggestion(suggestion)}
            />
          ))}
        </View>
      )}
      {match &&
        (match.isApproximate ? (
          <ApproximatePin key={match.placeId} match={match} />
        ) : (
          <MapPreview point={match} />
        ))}
    </>
  );
}
