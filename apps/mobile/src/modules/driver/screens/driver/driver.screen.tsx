import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { openSystemSettings } from '../../../../core/device/system-settings';
import {
  Button,
  MapFrame,
  Notice,
  QueryPlaceholder,
  Row,
  Screen,
  Stack,
} from '../../../../shared/ui';
import { DriverMap } from '../../components/driver-map.component';
import { DutyPanel } from '../../components/duty-panel.component';
import { JobButtons } from '../../components/job-controls.component';
import { JobPanel } from '../../components/job-panel.component';
import { OfferButtons, OfferCard } from '../../components/offer-card.component';
import { useDriverViewModel } from './driver.view-model';

export function DriverScreen(): ReactElement {
  const { t } = useTranslation();
  const { query, driver, offer, isLive, trouble, trackAgain } =
    useDriverViewModel();
  if (!driver) {
    return (
      <Screen title={t('driver.title')}>
        <QueryPlaceholder query={query} />
      </Screen>
    );
  }

  const { job } = driver;
  return (
    <MapFrame
      map={<DriverMap driver={driver} />}
      panelKey={job ? `${job.status} ${job.problem}` : offer?.id}
      footer={
        job ? (
          <JobButtons job={job} />
        ) : (
          offer && <OfferButtons key={offer.id} offer={offer} />
        )
      }
    >
      {!isLive && (
        <Notice tone="warning" icon="sync" text={t('driver.reconnecting')} />
      )}
      {trouble && (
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
              onPress={trackAgain}
            />
          </Row>
        </Stack>
      )}
      {job && <JobPanel job={job} />}
      {offer && <OfferCard offer={offer} />}
      {!job && !offer && <DutyPanel driver={driver} />}
    </MapFrame>
  );
}
