import { notificationEndpoints } from '@quadside/core/notifications';

/** Returns the newest page of the activity list of `member`. */
export async function listNotifications(member) {
  return (await member.call(notificationEndpoints.listNotifications)).items;
}
