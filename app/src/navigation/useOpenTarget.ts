import type { NotificationTarget } from '@quadside/core/notifications';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { StackParams } from './types';

type StackRoute = {
  [Name in keyof StackParams]: { name: Name; params: StackParams[Name] };
}[keyof StackParams];

function getTargetRoute(target: NotificationTarget | null): StackRoute {
  switch (target?.type) {
    case 'order':
      return { name: 'Order', params: { orderId: target.id } };
    case 'thread':
      return { name: 'Chat', params: { threadId: target.id } };
    case 'listing':
      return { name: 'ListingDetail', params: { listingId: target.id } };
    case 'housing':
      return { name: 'HousingDetail', params: { housingId: target.id } };
    case 'request':
      return { name: 'RequestDetail', params: { requestId: target.id } };
    case 'savedSearch':
      return { name: 'SavedSearch', params: { savedSearchId: target.id } };
    case 'member':
      return { name: 'MemberProfile', params: { memberId: target.id } };
    case undefined:
      return { name: 'Activity', params: undefined };
  }
}

/** Returns a function that pushes the screen of `target`, or the activity list for null. */
export function useOpenTarget(): (target: NotificationTarget | null) => void {
  const navigation = useNavigation();
  return useCallback(
    (target) => {
      const { name, params } = getTargetRoute(target);
      navigation.dispatch(StackActions.push(name, params));
    },
    [navigation],
  );
}
