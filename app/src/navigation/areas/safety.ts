import type { Area, ScreenMap } from '../types';

export type SafetyParams = {
  MemberProfile: { memberId: string };
  BlockedUsers: undefined;
  ModeratorConsole: undefined;
};

export const safetyArea: Area = { screens: {} };

export const suspendedScreens: ScreenMap = {};
