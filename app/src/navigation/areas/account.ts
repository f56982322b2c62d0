import type { CampusSummary } from '@quadside/core/campuses';
import { ContactScreen } from '../../screens/account/ContactScreen';
import { DeleteAccountScreen } from '../../screens/account/DeleteAccountScreen';
import { EditProfileScreen } from '../../screens/account/EditProfileScreen';
import { CommunityRulesScreen, PrivacyNoticeScreen } from '../../screens/account/LegalScreens';
import { MeScreen } from '../../screens/account/MeScreen';
import { ProfileSetupScreen } from '../../screens/account/ProfileSetupScreen';
import { EmailAddressScreen } from '../../screens/signIn/EmailAddressScreen';
import { EmailCodeScreen } from '../../screens/signIn/EmailCodeScreen';
import { SignInScreen } from '../../screens/signIn/SignInScreen';
import { WelcomeScreen } from '../../screens/signIn/WelcomeScreen';
import type { Area, ScreenMap } from '../types';

export type AccountParams = {
  Welcome: undefined;
  /** `returnLink` is set when the identity provider has sent the user back. */
  SignIn: { campus: CampusSummary; returnLink?: string };
  EmailAddress: { ticket: string; campus: CampusSummary };
  EmailCode: { ticket: string; email: string };
  ProfileSetup: undefined;
  EditProfile: undefined;
  DeleteAccount: undefined;
  CommunityRules: undefined;
  PrivacyNotice: undefined;
  Contact: undefined;
};

/** The screens that every navigator includes, signed in or not. */
export const informationScreens: ScreenMap = {
  CommunityRules: CommunityRulesScreen,
  PrivacyNotice: PrivacyNoticeScreen,
  Contact: ContactScreen,
};

export const accountArea: Area = {
  tabs: { Me: MeScreen },
  screens: {
    EditProfile: EditProfileScreen,
    DeleteAccount: DeleteAccountScreen,
    ...informationScreens,
  },
};

export const visitorScreens: ScreenMap = {
  Welcome: WelcomeScreen,
  SignIn: SignInScreen,
  EmailAddress: EmailAddressScreen,
  EmailCode: EmailCodeScreen,
  ...informationScreens,
};

export const profileSetupScreens: ScreenMap = {
  ProfileSetup: ProfileSetupScreen,
  ...informationScreens,
};
