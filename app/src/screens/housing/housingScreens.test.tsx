import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';
import { BackHandler, Platform } from 'react-native';
import { buildMember, buildPhoto } from '../../../../test/app/builders';
import { pressButton, selectSheetAction } from '../../../../test/app/interactions';
import { renderScreen } from '../../../../test/app/renderScreen';
import { HousingSubscriber } from '../../components/housing/HousingSubscriber';
import { OwnHousingList } from '../../components/housing/OwnHousingList';
import { housingApi } from '../../services/api/housingApi';
import { uploadPhoto } from '../../services/photoUpload';
import { RequestError } from '../../services/requestError';
import { HousingDetailScreen } from './HousingDetailScreen';
import { HousingFormScreen } from './HousingFormScreen';
import { HousingScreen } from './HousingScreen';

jest.mock('expo-image-picker');
jest.mock('../../services/photoUpload');
// FlatList renders in batches on a timer, which must fire inside act().
jest.useFakeTimers();

const ADDRESS = {
  placeId: 'albert-street:100:',
  address: '100 Albert St',
  lat: 44.2251,
  lng: -76.4995,
  isApproximate: true,
};
const HOUSING = {
  ...ADDRESS,
  id: 'housing-1',
  kind: 'sublet',
  status: 'active',
  rentCents: 80_000,
  startDate: '2098-05-01',
  endDate: '2098-08-31',
  bedrooms: 2,
  furnished: true,
  description: 'A bright room.',
  coverPhoto: null,
  photos: [buildPhoto()],
  owner: buildMember(),
};
const params = { housingId: HOUSING.id };

const listPins = jest.spyOn(housingApi, 'listPins');
const getHousing = jest.spyOn(housingApi, 'getHousing');
const saveHousing = jest.spyOn(housingApi, 'saveHousing');
const deleteHousing = jest.spyOn(housingApi, 'deleteHousing').mockResolvedValue(undefined);
jest.spyOn(housingApi, 'listHousing').mockResolvedValue({ items: [], nextCursor: null });
jest.spyOn(housingApi, 'listOwnHousing').mockResolvedValue({ items: [HOUSING], nextCursor: null });
jest.spyOn(housingApi, 'geocodeAddress').mockResolvedValue({ isMatch: true, match: ADDRESS });

const findButton = (name) => screen.findByRole('button', { name });
const tapMap = async (point) =>
  fireEvent.press(await screen.findByLabelText('Map. Tap to move the pin'), point);

beforeEach(() => {
  listPins.mockResolvedValue([HOUSING]);
  getHousing.mockResolvedValue(HOUSING);
  saveHousing.mockResolvedValue(HOUSING);
});

describe('the detail screen', () => {
  it('Acceptance check 8: Housing is contact-only', async () => {
    await renderScreen(HousingDetailScreen, { params });
    await findButton('Message');
    const labels = screen.getAllByRole('button').map((button) => button.props.accessibilityLabel);
    expect(labels).toEqual(['Open photo 1 of 1', 'Message']);
  });

  it('disables Message for a taken place', async () => {
    getHousing.mockResolvedValue({ ...HOUSING, status: 'taken' });
    await renderScreen(HousingDetailScreen, { params });
    expect(await findButton('Message')).toBeDisabled();
  });
});

describe('the map', () => {
  it('splits a cluster when it is pressed', async () => {
    listPins.mockResolvedValue([
      HOUSING,
      { ...HOUSING, id: 'housing-2', rentCents: 90_000, lng: -76.4985 },
    ]);
    await renderScreen(HousingScreen);
    await pressButton('Group of 2 places');
    expect(await findButton('Pin, $900 a month')).toBeOnTheScreen();
  });

  it('renders fewer than 100 markers for 5,000 places', async () => {
    const buildPin = (_value, index) => ({
      id: `housing-${index}`,
      rentCents: 80_000,
      lat: 44.22 + (index % 50) * 0.0002,
      lng: -76.505 + Math.floor(index / 50) * 0.0002,
    });
    listPins.mockResolvedValue(Array.from({ length: 5000 }, buildPin));
    await renderScreen(HousingScreen);
    expect((await screen.findAllByLabelText(/^(Pin|Group)/)).length).toBeLessThan(100);
  });

  it('closes the preview when its place is taken', async () => {
    const LiveMap = () => (
      <>
        <HousingScreen />
        <HousingSubscriber />
      </>
    );
    const { emitServerEvent } = await renderScreen(LiveMap);
    await pressButton('Pin, $800 a month');
    await findButton('View details');
    listPins.mockResolvedValue([]);
    await emitServerEvent('housing.update', {});
    await waitFor(() => expect(screen.queryByText('View details')).not.toBeOnTheScreen());
  });

  it('closes the preview on the hardware back button, which only Android has', async () => {
    const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderScreen(HousingScreen);
    addBackListener.mockClear();
    await pressButton('Pin, $800 a month');
    await findButton('View details');

    await act(async () => addBackListener.mock.calls.forEach(([, listener]) => listener()));
    expect(screen.queryAllByText('View details')).toHaveLength(Platform.OS === 'android' ? 0 : 1);
  });

  it('requests the pins for a typed rent limit', async () => {
    await renderScreen(HousingScreen);
    await pressButton('Filters');
    fireEvent.changeText(screen.getByLabelText('Highest rent'), '1,200');
    await pressButton('Show places');
    await waitFor(() => expect(listPins.mock.lastCall[0].query).toEqual({ maxRentCents: 120_000 }));
  });

  it('loads the pins on retry after an error', async () => {
    listPins.mockRejectedValueOnce(new RequestError(400, { code: 'failed', message: 'Failed.' }));
    await renderScreen(HousingScreen);
    await pressButton('Try again');
    expect(await findButton('Pin, $800 a month')).toBeOnTheScreen();
  });
});

describe('the form', () => {
  it('sends the moved pin', async () => {
    const pin = { lat: ADDRESS.lat + 0.001, lng: ADDRESS.lng };
    await renderScreen(HousingFormScreen, { params });
    await tapMap(pin);
    await pressButton('Save changes');
    await screen.findByText('Changes saved');
    expect(saveHousing.mock.lastCall[0].body).toMatchObject({ pin, rentCents: 80_000 });
  });

  it('refuses a tap more than 200 m from the address', async () => {
    await renderScreen(HousingFormScreen, { params });
    await tapMap({ lat: ADDRESS.lat + 0.002, lng: ADDRESS.lng });
    expect(screen.getByText('Keep the pin within 200 m of the address.')).toBeOnTheScreen();
  });

  it('keeps the typed text when the server refuses the address', async () => {
    const message = 'Housing must be within 10 km of campus.';
    saveHousing.mockRejectedValue(
      new RequestError(400, { code: 'invalid_input', message, fields: { address: message } }),
    );
    await renderScreen(HousingFormScreen, { params });
    fireEvent.changeText(await screen.findByLabelText('Description'), 'Now with a desk.');
    await pressButton('Save changes');
    await screen.findByText(message);
    expect(screen.getByLabelText('Description')).toHaveDisplayValue('Now with a desk.');
  });

  it('disables saving while a photo uploads', async () => {
    ImagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: true });
    ImagePicker.launchImageLibraryAsync.mockResolvedValue({
      assets: [{ uri: 'file:///room.jpg' }],
    });
    uploadPhoto.mockReturnValue(new Promise(() => {}));
    await renderScreen(HousingFormScreen, { params });
    await pressButton('Add photos');
    await selectSheetAction('Choose from library');
    await waitFor(() => expect(screen.getByLabelText('Save changes')).toBeDisabled());
  });

  it('disables saving while offline', async () => {
    await renderScreen(HousingFormScreen, { params });
    await screen.findByLabelText('Map. Tap to move the pin');
    act(() => onlineManager.setOnline(false));
    expect(await findButton('Save changes')).toBeDisabled();
  });
});

it('deletes an own post only after confirmation', async () => {
  await renderScreen(OwnHousingList);
  await pressButton('Delete 100 Albert St');
  expect(deleteHousing).not.toHaveBeenCalled();
  await pressButton('Delete');
  await waitFor(() => expect(deleteHousing).toHaveBeenCalledWith({ params: { id: HOUSING.id } }));
});
