import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { accountArea } from './areas/account';
import { chatArea } from './areas/chat';
import { housingArea } from './areas/housing';
import { listingArea } from './areas/listings';
import { notificationArea } from './areas/notifications';
import { orderArea } from './areas/orders';
import { requestArea } from './areas/requests';
import { safetyArea } from './areas/safety';
import { searchArea } from './areas/search';
import { ScreenStack } from './ScreenStack';
import { TabBar } from './TabBar';
import { type ScreenMap, TAB_NAMES, type TabParams } from './types';

const AREAS = [
  accountArea,
  chatArea,
  housingArea,
  listingArea,
  notificationArea,
  orderArea,
  requestArea,
  safetyArea,
  searchArea,
];

const Tab = createBottomTabNavigator<TabParams>();

function TabNavigator() {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TAB_NAMES.map((name) => {
        const component = AREAS.map((area) => area.tabs?.[name]).find(Boolean);
        return component && <Tab.Screen key={name} name={name} component={component} />;
      })}
    </Tab.Navigator>
  );
}

const MEMBER_SCREENS: ScreenMap = Object.assign(
  { Tabs: TabNavigator },
  ...AREAS.map((area) => area.screens),
);

export function MemberNavigator() {
  return (
    <>
      <ScreenStack screens={MEMBER_SCREENS} />
      {AREAS.map(({ Subscriber }, index) => Subscriber && <Subscriber key={index} />)}
    </>
  );
}
