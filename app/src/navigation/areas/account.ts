import { DeleteAccountScreen } from '../../screens/account/DeleteAccountScreen';
import { MeScreen } from '../../screens/account/MeScreen';
import type { Area, ScreenMap } from '../types';

export type AccountParams = {
  Welcome: undefined;
  ProfileSetup: undefined;
  DeleteAccount: undefined;
  CommunityRules: undefined;
};

export const accountArea: Area = {
  tabs: { Me: MeScreen },
  screens: { DeleteAccount: DeleteAccountScreen },
};

export const visitorScreens: ScreenMap = {};

export const profileSetupScreens: ScreenMap = {};
