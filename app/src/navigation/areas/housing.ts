import { HousingSubscriber } from '../../components/housing/HousingSubscriber';
import { HousingDetailScreen } from '../../screens/housing/HousingDetailScreen';
import { HousingFormScreen } from '../../screens/housing/HousingFormScreen';
import { HousingScreen } from '../../screens/housing/HousingScreen';
import type { Area } from '../types';

export type HousingParams = {
  HousingDetail: { housingId: string };
  HousingForm: { housingId?: string };
};

export const housingArea: Area = {
  tabs: { Housing: HousingScreen },
  screens: { HousingDetail: HousingDetailScreen, HousingForm: HousingFormScreen },
  Subscriber: HousingSubscriber,
};
