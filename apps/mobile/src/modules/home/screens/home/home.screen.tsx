import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { MapView } from '../../../../shared/map';
import { IconButton, MapFrame, Text } from '../../../../shared/ui';
import { PlaceList, RoutePill } from '../../../address';
import { ActiveOrders } from '../../../orders';
import { DemoStart } from '../../components/demo-start.component';
import { LocationNotice } from '../../components/location-notice.component';
import { WhereTo } from '../../components/where-to.component';
import { useStyles } from './home.style';
import { useHomeViewModel } from './home.view-model';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const model = useHomeViewModel();

  return (
    <MapFrame
      map={
        <MapView
          camera={model.camera}
          cameraKey={model.cameraKey}
          device={model.device}
          pickup={model.pickupMark}
          vehicles={model.vehicles}
        />
      }
      header={
        <>
          {model.pickup && <RoutePill pickup={model.pickup} />}
          {model.locationFailure && (
            <LocationNotice failure={model.locationFailure} />
          )}
        </>
      }
      mapAction={
        <IconButton
          floating
          icon="locate"
          color="link"
          label={t('home.locate')}
          onPress={model.locate}
        />
      }
    >
      <WhereTo draftText={model.draftText} onPress={model.search} />
      <ActiveOrders />
      {model.startCities && (
        <DemoStart cities={model.startCities} onPick={model.startIn} />
      )}
      {model.shortcuts.length > 0 && (
        <ScrollView nestedScrollEnabled style={styles.shortcuts}>
          <PlaceList options={model.shortcuts} onPick={model.sendTo} />
        </ScrollView>
      )}
      {model.isSampleMap && (
        <Text variant="caption" color="textSecondary">
          {t('home.sampleMap')}
        </Text>
      )}
    </MapFrame>
  );
}
