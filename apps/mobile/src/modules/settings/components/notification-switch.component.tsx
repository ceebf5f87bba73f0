import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { openSystemSettings } from '../../../core/device/system-settings';
import { Notice, SwitchRow } from '../../../shared/ui';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import {
  askToNotify,
  notificationPermissionQuery,
} from '../repositories/notification-permission.repository';
import { preferencesSlice } from '../store/preferences.slice';

const { actions, selectors } = preferencesSlice;

/** On only when both the user and the system allow notifications. */
export function NotificationSwitch(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isWanted = useAppSelector(selectors.wantsNotifications);
  const isAllowed = useQuery(notificationPermissionQuery).data === true;
  const asking = useMutation({ mutationFn: askToNotify });

  function turn(on: boolean): void {
    dispatch(actions.notificationsSwitched(on));
    if (on) asking.mutate();
  }

  return (
    <>
      <SwitchRow
        icon="notifications-outline"
        title={t('settings.notifications.title')}
        subtitle={t('settings.notifications.about')}
        value={isWanted && isAllowed}
        onChange={turn}
      />
      {asking.isSuccess && !isAllowed && (
        <Notice
          tone="warning"
          text={t('settings.notifications.refused')}
          action={
            openSystemSettings && {
              label: t('common.openSettings'),
              onPress: openSystemSettings,
            }
          }
        />
      )}
    </>
  );
}
