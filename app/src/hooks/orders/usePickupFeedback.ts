import type { Order } from '@quadside/core/orders';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Vibrates and announces it on each party's phone when the open order becomes picked up. */
export function usePickupFeedback({ pickedUpAt }: Order): void {
  const wasPickedUp = useRef(pickedUpAt !== null);
  useEffect(() => {
    if (pickedUpAt === null || wasPickedUp.current) return;
    wasPickedUp.current = true;
    void notificationAsync(NotificationFeedbackType.Success);
    AccessibilityInfo.announceForAccessibility('Picked up');
  }, [pickedUpAt]);
}
