import { DeleteAccountScreen } from '../../screens/account/DeleteAccountScreen';
import { DisputeCaseScreen } from '../../screens/moderation/DisputeCaseScreen';
import { ModeratorConsoleScreen } from '../../screens/moderation/ModeratorConsoleScreen';
import { ReportCaseScreen } from '../../screens/moderation/ReportCaseScreen';
import { OrderScreen } from '../../screens/orders/OrderScreen';
import { OrdersScreen } from '../../screens/orders/OrdersScreen';
import { ReceiptScreen } from '../../screens/orders/ReceiptScreen';
import { MemberProfileScreen } from '../../screens/reviews/MemberProfileScreen';
import { BlockedUsersScreen } from '../../screens/safety/BlockedUsersScreen';
import { SuspendedScreen } from '../../screens/safety/SuspendedScreen';
import type { Area, ScreenMap } from '../types';
import { informationScreens } from './account';

export type SafetyParams = {
  MemberProfile: { memberId: string };
  BlockedUsers: undefined;
  ModeratorConsole: undefined;
  ReportCase: { caseId: string };
  DisputeCase: { disputeId: string };
  Suspended: undefined;
};

export const safetyArea: Area = {
  screens: {
    MemberProfile: MemberProfileScreen,
    BlockedUsers: BlockedUsersScreen,
    ModeratorConsole: ModeratorConsoleScreen,
    ReportCase: ReportCaseScreen,
    DisputeCase: DisputeCaseScreen,
  },
};

export const suspendedScreens: ScreenMap = {
  Suspended: SuspendedScreen,
  Orders: OrdersScreen,
  Order: OrderScreen,
  Receipt: ReceiptScreen,
  DeleteAccount: DeleteAccountScreen,
  ...informationScreens,
};
