import type { Area } from '../types';

export type HousingParams = {
  HousingDetail: { housingId: string };
  HousingForm: { housingId?: string };
};

export const housingArea: Area = { screens: {} };
