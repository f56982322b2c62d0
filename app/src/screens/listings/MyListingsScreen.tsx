import type { OwnListingStatus } from '@quadside/core/listings';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { OwnHousingList } from '../../components/housing/OwnHousingList';
import { OwnListingList } from '../../components/listings/OwnListingList';
import { Chip, ChipRow, IconButton, Screen } from '../../components/ui';
import { useOwnListingCounts } from '../../hooks/listings/useOwnListings';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';

const STATUS_FILTERS: { status: OwnListingStatus; label: string; isHiddenWhenEmpty?: boolean }[] = [
  { status: 'active', label: 'Active' },
  { status: 'reserved', label: 'Reserved', isHiddenWhenEmpty: true },
  { status: 'draft', label: 'Drafts' },
  { status: 'sold', label: 'Sold' },
  { status: 'hidden', label: 'Hidden', isHiddenWhenEmpty: true },
];

export function MyListingsScreen({ navigation }: ScreenProps<'MyListings'>) {
  const [section, setSection] = useState<OwnListingStatus | 'housing'>('active');
  const { data: counts } = useOwnListingCounts();

  return (
    <Screen
      title="My listings"
      offlineDetail="Reconnect to make changes"
      headerAction={
        <IconButton
          variant="tinted"
          icon="add"
          label="New listing"
          onPress={() => navigation.navigate('ListingForm', { type: 'sale' })}
        />
      }
    >
      <View style={styles.filters}>
        <ChipRow>
          {STATUS_FILTERS.map(({ status, label, isHiddenWhenEmpty }) => {
            const count = counts?.find((entry) => entry.status === status)?.count;
            if (!count && isHiddenWhenEmpty && status !== section) return null;
            return (
              <Chip
                key={status}
                label={count ? `${label} · ${count}` : label}
                isSelected={status === section}
                onPress={() => setSection(status)}
              />
            );
          })}
          <Chip
            label="Housing"
            isSelected={section === 'housing'}
            onPress={() => setSection('housing')}
          />
        </ChipRow>
      </View>
      {section === 'housing' ? (
        <OwnHousingList />
      ) : (
        <OwnListingList key={section} status={section} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ filters: { paddingTop: spacing.md } });
