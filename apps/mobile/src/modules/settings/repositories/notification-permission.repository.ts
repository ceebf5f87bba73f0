import { queryOptions } from '@tanstack/react-query';
import {
  areNotificationsAllowed,
  askForNotifications,
} from '../../../core/device/notifications';
import { queryClient } from '../../../core/query/query-client';

/** A query, so that it is read again on return from the system's settings. */
export const notificationPermissionQuery = queryOptions({
  queryKey: ['notification-permission'],
  queryFn: areNotificationsAllowed,
  networkMode: 'always',
});

export async function askToNotify(): Promise<void> {
  const isAllowed = await askForNotifications();
  queryClient.setQueryData(notificationPermissionQuery.queryKey, isAllowed);
}
