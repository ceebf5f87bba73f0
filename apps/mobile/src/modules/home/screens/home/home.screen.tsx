import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { openSystemSettings } from '../../../../core/device/system-settings';
import { MapView } from '../../../../shared/map';
import {
  Chip,
  Icon,
  IconButton,
  MapFrame,
  Notice,
  Row,
  Stack,
  StopMark,
  Text,
  Touchable,
} from '../../../../shared/ui';
import { PlaceList } from '../../../address';
import { ActiveOrders } from '../../../orders';
import { useStyles } from './home.style';
import { useHomeViewModel } from './home.view-model';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { pickupText, dropoffText, locationFailure, ...model } =
    useHomeViewModel();
  const whereTo = t('address.search.placeholder.dropoff');
  const openSettings = openSystemSettings && {
    label: t('common.openSettings'),
    onPress: openSystemSettings,
  };

  return (
    <MapFrame
      map={<MapView {...model.map} />}
      header={
        <>
          {pickupText && (
            <Touchable
              label={`${t('common.stops.pickup')}: ${pickupText}`}
              onPress={() => model.edit('pickup')}
              style={styles.pickup}
            >
              <StopMark role="pickup" />
              <Text variant="detail" weight="medium">
                {pickupText}
              </Text>
              <Icon name="create-outline" size={18} color="link" />
            </Touchable>
          )}
          {locationFailure && (
            <Notice
              tone="warning"
              text={t(`address.location.${locationFailure}`)}
              action={locationFailure === 'denied' ? openSettings : undefined}
            />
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
      <Touchable
        label={whereTo}
        onPress={() => model.edit('dropoff')}
        style={styles.whereTo}
      >
        <Icon name="search" size={22} />
        <Stack fill>
          <Text variant="heading">{whereTo}</Text>
          {!!dropoffText && (
            <Text variant="detail" color="textSecondary">
              {dropoffText}
            </Text>
          )}
        </Stack>
      </Touchable>
      <ActiveOrders />
      {model.startCities && (
        <Stack gap={1}>
          <Text variant="detail" color="textSecondary">
            {t('home.demoStart.why')}
          </Text>
          <Row wrap gap={1}>
            {model.startCities.map(city => (
              <Chip
                key={city.id}
                icon="navigate-outline"
                label={t('home.demoStart.city', { city: city.name })}
                onPress={() => model.startIn(city)}
              />
            ))}
          </Row>
        </Stack>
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
