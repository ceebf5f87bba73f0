import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { LocationFailure } from '../../../core/device/location';
import { openSystemSettings } from '../../../core/device/system-settings';
import { Button, Notice, Row, Stack } from '../../../shared/ui';
import { askToTrackAgain } from '../hooks/use-device-position.hook';

export function LocationNotice({
  failure,
}: {
  failure: LocationFailure;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Stack>
      <Notice tone="danger" text={t(`driver.location.${failure}`)} />
      <Row wrap>
        {openSystemSettings && (
          <Button
            fill
            variant="link"
            label={t('driver.location.openSettings')}
            onPress={openSystemSettings}
          />
        )}
        <Button
          fill
          variant="link"
          label={t('common.retry')}
          onPress={askToTrackAgain}
        />
      </Row>
    </Stack>
  );
}
