import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { openSystemSettings } from '../../../core/device/system-settings';
import { Button, Notice, Row, Stack } from '../../../shared/ui';
import { askToTrackAgain } from '../repositories/position.repository';
import type { LocationTrouble } from '../store/position.slice';

export function LocationNotice({
  trouble,
}: {
  trouble: LocationTrouble;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Stack>
      <Notice tone="danger" text={t(`driver.location.${trouble}`)} />
      <Row wrap>
        {openSystemSettings && (
          <Button
            fill
            variant="link"
            label={t('common.openSettings')}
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
