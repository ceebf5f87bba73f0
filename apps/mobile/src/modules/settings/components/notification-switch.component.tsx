import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { openSystemSettings } from '../../../core/device/system-settings';
import { ListRow, Notice, Switch } from '../../../shared/ui';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import {
  askToNotify,
  notificationPermissionQuery,
} from '../repositories/notification-permission.repository';
import { preferencesSlice } from '../store/preferences.slice';

/** On only when both the user and the system allow notifications. */
export function NotificationSwitch(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isWanted = useAppSelector(
    preferencesSlice.selectors.wantsNotifications,
  );
  const isAllowed = useQuery(notificationPermissionQuery).data === true;
  const asking = useMutation({ mutationFn: askToNotify });

  function turn(on: boolean): void {
    dispatch(preferencesSlice.actions.notificationsSwitched(on));
    if (on) asking.mutate();
  }

  return (
    <>
      <ListRow
        icon="notifications-outline"
        title={t('settings.notifications.title')}
        subtitle={t('settings.notifications.about')}
        actions={
          <Switch
            label={t('settings.notifications.title')}
            value={isWanted && isAllowed}
            onChange={turn}
          />
        }
      />
      {asking.isSuccess && !isAllowed && (
        <Notice
          tone="warning"
          text={t('settings.notifications.refused')}
          action={
            openSystemSettings && {
              label: t('settings.notifications.openSettings'),
              onPress: openSystemSettings,
            }
          }
        />
      )}
    </>
  );
}
