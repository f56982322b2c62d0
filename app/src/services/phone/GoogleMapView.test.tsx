import { fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { GoogleMapView } from './GoogleMapView';

jest.mock('react-native-maps', () => ({ __esModule: true, default: 'MapView', Marker: 'Marker' }));
jest.useFakeTimers();

const POINT = { lat: 44.2, lng: -76.5 };
const COORDINATE = { latitude: 44.2, longitude: -76.5 };
const MARKER = {
  key: 'pin',
  point: POINT,
  label: 'Pin',
  anchor: 'center',
  content: <Text>$800</Text>,
};
const NATIVE_MAP = {
  getCamera: async () => ({ zoom: 16 }),
  getMapBoundaries: async () => ({
    southWest: { latitude: 44.1, longitude: -76.6 },
    northEast: { latitude: 44.3, longitude: -76.4 },
  }),
};

async function renderMap() {
  const handlers = { onPress: jest.fn(), onViewportChange: jest.fn() };
  await renderAsync(
    <GoogleMapView
      label="Map"
      initialCamera={{ center: POINT, zoom: 15 }}
      markers={[MARKER]}
      {...handlers}
    />,
    { createNodeMock: () => NATIVE_MAP },
  );
  return handlers;
}

function emitMapEvent(name, nativeEvent = {}) {
  return fireEventAsync(screen.getByLabelText('Map'), name, { nativeEvent });
}

it('reports the viewport when the map is ready', async () => {
  const { onViewportChange } = await renderMap();
  await emitMapEvent('mapReady');
  const bounds = { south: 44.1, west: -76.6, north: 44.3, east: -76.4 };
  expect(onViewportChange).toHaveBeenCalledWith({ zoom: 16, bounds });
});

it('reports the point of a press', async () => {
  const { onPress } = await renderMap();
  await emitMapEvent('press', { coordinate: COORDINATE });
  expect(onPress).toHaveBeenCalledWith(POINT);
});

it('ignores the map press that accompanies a marker press', async () => {
  const { onPress } = await renderMap();
  await emitMapEvent('press', { action: 'marker-press', coordinate: COORDINATE });
  expect(onPress).not.toHaveBeenCalled();
});

it("keeps a marker's first child from being flattened", async () => {
  await renderMap();
  expect(screen.getByLabelText('Pin').children[0].props.collapsable).toBe(false);
});
