import type BottomSheet from '@gorhom/bottom-sheet';
import { isInsideBounds } from '@quadside/core/campuses';
import type { HousingFilters } from '@quadside/core/housing';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyArea } from '../../components/housing/EmptyArea';
import { HousingFilterBar } from '../../components/housing/HousingFilterBar';
import { HousingFilterChips } from '../../components/housing/HousingFilterChips';
import { HousingFilterSheet } from '../../components/housing/HousingFilterSheet';
import { HousingMap } from '../../components/housing/HousingMap';
import { HousingPreview } from '../../components/housing/HousingPreview';
import { HousingSheet } from '../../components/housing/HousingSheet';
import { Banner, Button, Column, PostButton, TabScreen } from '../../components/ui';
import { useHousingInBounds, useHousingPins } from '../../hooks/housing/useHousing';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useRetryFailedQueries } from '../../hooks/useInvalidate';
import { useBottomPadding } from '../../hooks/useScrollBehavior';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { MapViewport } from '../../services/mapView';
import { MIN_TOUCH_SIZE, spacing } from '../../theme';

const LIST_ROW_HEIGHT = 108;
/** In a shorter body, the collapsed sheet shows only its title, which leaves room for the map. */
const MIN_BODY_HEIGHT_FOR_ROW = 600;

export function HousingScreen() {
  const navigation = useAppNavigation();
  const bottomPadding = useBottomPadding();
  const sheetRef = useRef<BottomSheet>(null);
  const [bodyHeight, setBodyHeight] = useState(MIN_BODY_HEIGHT_FOR_ROW);
  const [viewport, setViewport] = useState<MapViewport>();
  const [selectedId, setSelectedId] = useState<string>();
  const [filters, setFilters] = useState<HousingFilters>({});
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);
  const { data: pins, isError } = useHousingPins(filters);
  const retryFailedQueries = useRetryFailedQueries();
  const listQuery = useHousingInBounds(filters, viewport?.bounds);

  // The preview closes when its place leaves the map.
  const selectedPin = pins?.find((pin) => pin.id === selectedId);
  const hasNoPins = pins?.length === 0;
  const isRowShown = bodyHeight >= MIN_BODY_HEIGHT_FOR_ROW || hasNoPins;
  const sheetHeight = bottomPadding + MIN_TOUCH_SIZE + (isRowShown ? LIST_ROW_HEIGHT : 0);
  const openForm = () => navigation.navigate('HousingForm', {});

  useHardwareBack(selectedPin !== undefined, () => setSelectedId(undefined));

  function changeFilters(newFilters: HousingFilters) {
    setFilters(newFilters);
    setSelectedId(undefined);
  }

  return (
    <TabScreen
      title="Housing"
      overline="Sublets, leases and rooms"
      headerAction={<PostButton onPress={openForm} />}
      headerContent={
        <HousingFilterBar
          filters={filters}
          onChange={changeFilters}
          onOpenFilters={() => setIsFilterSheetOpen(true)}
        />
      }
    >
      <Column grow onLayout={(event) => setBodyHeight(event.nativeEvent.layout.height)}>
        <HousingMap
          pins={pins}
          viewport={viewport}
          selectedId={selectedId}
          sheetHeight={sheetHeight}
          onViewportChange={setViewport}
          onSelect={setSelectedId}
          onShowList={() => sheetRef.current?.expand()}
        />
        <View style={styles.chips}>
          <HousingFilterChips filters={filters} onChange={changeFilters} />
        </View>
        {isError && (
          <View style={styles.error}>
            <Banner
              tone="danger"
              icon="alert-circle-outline"
              title="The pins didn't load"
              trailing={
                <Button
                  isCompact
                  variant="plainDanger"
                  label="Try again"
                  onPress={retryFailedQueries}
                />
              }
            />
          </View>
        )}
        <HousingSheet
          ref={sheetRef}
          pins={viewport && pins?.filter((pin) => isInsideBounds(pin, viewport.bounds))}
          query={listQuery}
          collapsedHeight={sheetHeight}
          emptyState={
            <EmptyArea
              hasPinsOutsideViewport={!hasNoPins}
              filters={filters}
              onClearFilters={() => changeFilters({})}
              onPost={openForm}
            />
          }
        />
        {selectedPin && (
          <HousingPreview
            key={selectedPin.id}
            housingId={selectedPin.id}
            minHeight={sheetHeight}
            onClose={() => setSelectedId(undefined)}
          />
        )}
      </Column>
      {isFilterSheetOpen && (
        <HousingFilterSheet
          filters={filters}
          onApply={changeFilters}
          onClose={() => setIsFilterSheetOpen(false)}
        />
      )}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  chips: { marginTop: spacing.md },
  error: { margin: spacing.lg },
});
