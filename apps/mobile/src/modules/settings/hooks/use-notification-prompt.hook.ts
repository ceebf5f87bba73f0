import { useEffect } from 'react';
import { useAppSelector } from '../../../store/hooks';
import { askToNotify } from '../repositories/notification-permission.repository';
import { preferencesSlice } from '../store/preferences.slice';

/** Asks for permission once there is news to wait for, so that the reason is plain. */
export function useNotificationPrompt(isAwaitingNews: boolean): void {
  const isWanted = useAppSelector(
    preferencesSlice.selectors.wantsNotifications,
  );

  useEffect(() => {
    if (isWanted && isAwaitingNews) void askToNotify();
  }, [isWanted, isAwaitingNews]);
}
