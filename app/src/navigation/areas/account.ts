import type { Area, ScreenMap } from '../types';

export type AccountParams = {
  Welcome: undefined;
  ProfileSetup: undefined;
  DeleteAccount: undefined;
  CommunityRules: undefined;
};

export const accountArea: Area = { screens: {} };

export const visitorScreens: ScreenMap = {};

export const profileSetupScreens: ScreenMap = {};
