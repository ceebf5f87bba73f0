import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import type { Notice } from '../../../core/device/notice';
import {
  areNotificationsAllowed,
  showNotification,
} from '../../../core/device/notifications';
import { useAppSelector } from '../../../store/hooks';
import { askToNotify } from '../repositories/notification-permission.repository';
import { preferencesSlice } from '../store/preferences.slice';

const { wantsNotifications } = preferencesSlice.selectors;

/** Asks for permission once there is news to wait for, so that the reason is plain. */
export function useNotificationPrompt(isAwaitingNews: boolean): void {
  const isWanted = useAppSelector(wantsNotifications);
  useEffect(() => {
    if (isWanted && isAwaitingNews) void askToNotify();
  }, [isWanted, isAwaitingNews]);
}

/** Notifies a user who wants that and is not looking at the app. */
export function useNotify(): (notice: Notice) => void {
  const { t } = useTranslation();
  const isWanted = useAppSelector(wantsNotifications);

  return useCallback(
    notice => {
      const isSeen = AppState.currentState === 'active' && !notice.urgentForS;
      if (!isWanted || isSeen) return;
      areNotificationsAllowed()
        .then(async isAllowed => {
          if (isAllowed)
            await showNotification(notice, t('settings.notifications.about'));
        })
        .catch(console.warn);
    },
    [isWanted, t],
  );
}
