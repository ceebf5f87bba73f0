import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import type { Notice } from '../../../core/device/notice';
import {
  areNotificationsAllowed,
  showNotification,
} from '../../../core/device/notifications';
import { useAppSelector } from '../../../store/hooks';
import { preferencesSlice } from '../store/preferences.slice';

/** Notifies a user who wants that and is not looking at the app. */
export function useNotify(): (notice: Notice) => void {
  const { t } = useTranslation();
  const isWanted = useAppSelector(
    preferencesSlice.selectors.wantsNotifications,
  );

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
