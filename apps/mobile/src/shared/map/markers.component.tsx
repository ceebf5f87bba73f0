import { stopRoleSchema, type Point } from '@cargo-ride/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles } from '../theme';
import { Icon, StopMark, Text } from '../ui';
import { useGlide } from './glide';
import { MapMarker } from './map-marker.component';
import type { DoorPin, VehiclePin } from './map.types';

export interface Marks {
  device?: Point;
  pickup?: Point;
  dropoff?: Point;
  /** Moved by dragging it or by tapping the map. */
  pin?: { point: Point; onMove: (point: Point) => void };
  doors?: DoorPin[];
  vehicles?: VehiclePin[];
}

export function Markers({
  device,
  pin,
  doors,
  vehicles,
  ...stops
}: Marks): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <>
      {device && (
        <MapMarker point={device} label={t('common.myLocation')}>
          <View style={styles.halo}>
            <View style={styles.dot} />
          </View>
        </MapMarker>
      )}
      {stopRoleSchema.options.map(
        role =>
          stops[role] && (
            <MapMarker
              key={role}
              point={stops[role]}
              label={t(`common.stops.${role}`)}
            >
              <StopMark outlined role={role} />
            </MapMarker>
          ),
      )}
      {doors?.map(door => (
        <DoorMarker key={`${door.lat},${door.lng},${door.label}`} {...door} />
      ))}
      {vehicles?.map(vehicle => (
        <VanMarker key={vehicle.id} vehicle={vehicle} />
      ))}
      {pin && (
        <MapMarker
          point={pin.point}
          label={t('common.pin')}
          anchor="bottom"
          zIndex={1}
          onDragEnd={pin.onMove}
        >
          <Icon name="location" size={44} />
        </MapMarker>
      )}
    </>
  );
}

function DoorMarker(door: DoorPin): ReactElement {
  const { label, sign, icon, isChosen, onPress } = door;
  const styles = useStyles();
  const ink = isChosen ? 'onButton' : 'link';
  return (
    // Above the pin, whose head would hide the next door.
    <MapMarker point={door} label={label} zIndex={2} onPress={onPress}>
      <View style={styles.doorTarget}>
        <View style={[styles.door, isChosen && styles.chosenDoor]}>
          {sign ? (
            <Text variant="caption" weight="semibold" color={ink}>
              {sign}
            </Text>
          ) : (
            <Icon name={icon} size={15} color={ink} />
          )}
        </View>
      </View>
    </MapMarker>
  );
}

function VanMarker({ vehicle }: { vehicle: VehiclePin }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const glide = useGlide(vehicle);
  const label = t('common.vehicle');
  return (
    <MapMarker point={vehicle} glide={glide} label={label} zIndex={1}>
      <View style={styles.van}>
        <View style={styles.windscreen} />
      </View>
    </MapMarker>
  );
}

const useStyles = createStyles(({ colors, radius, touchTarget }) => ({
  halo: {
    padding: 11,
    borderRadius: radius.round,
    backgroundColor: colors.accentHalo,
  },
  dot: {
    width: 18,
    height: 18,
    borderWidth: 3,
    borderColor: colors.onButton,
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
  doorTarget: {
    minWidth: touchTarget,
    minHeight: touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  door: {
    minWidth: 28,
    minHeight: 28,
    paddingHorizontal: 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.button,
    borderRadius: radius.round,
    backgroundColor: colors.card,
  },
  chosenDoor: { backgroundColor: colors.button },
  // From above, heading north.
  van: {
    width: 16,
    height: 30,
    borderRadius: 3,
    borderTopLeftRadius: 6,
    borderTopRightRadius: 6,
    backgroundColor: colors.text,
  },
  windscreen: {
    height: 5,
    marginTop: 5,
    marginHorizontal: 1.5,
    borderTopLeftRadius: 2,
    borderTopRightRadius: 2,
    backgroundColor: colors.mapWater,
  },
}));
