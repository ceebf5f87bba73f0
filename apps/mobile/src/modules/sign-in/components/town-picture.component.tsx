import type { ReactElement } from 'react';
import { Image, View, type ViewStyle } from 'react-native';
import logo from '../../../../assets/logo.png';
import { createStyles } from '../../../shared/theme';
import { StopMark } from '../../../shared/ui';

// In points from the middle of the picture, before the town is tilted.
const streetsAcross = [-290, -215, -130, -62, 0, 74, 128, 250, 320];
const streetsDown = [-270, -180, -96, -20, 88, 150, 240];
const pickup = { x: -96, y: 74 };
const dropoff = { x: 88, y: -62 };
const riverY = 190;
const tiltDeg = 24;

const townWidth = 900;
const streetWidth = 9;
const routeWidth = 5;

const box = (x: number, y: number, width: number, height: number) =>
  ({
    position: 'absolute',
    left: x - width / 2,
    top: y - height / 2,
    width,
    height,
  }) satisfies ViewStyle;

const streets = [
  ...streetsAcross.map(y => box(0, y, townWidth, streetWidth)),
  ...streetsDown.map(x => box(x, 0, streetWidth, townWidth)),
];
const legs = [
  box(pickup.x, pickup.y / 2, routeWidth, pickup.y + routeWidth),
  box(
    (pickup.x + dropoff.x) / 2,
    0,
    dropoff.x - pickup.x + routeWidth,
    routeWidth,
  ),
  box(dropoff.x, dropoff.y / 2, routeWidth, routeWidth - dropoff.y),
];

/** A van on its way. It takes only the room left over, so a keyboard shrinks it. */
export function TownPicture(): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.land}>
      <View style={styles.town}>
        <View style={styles.river} />
        {streets.map((street, index) => (
          <View key={index} style={[street, styles.street]} />
        ))}
        {legs.map((leg, index) => (
          <View key={index} style={[leg, styles.leg]} />
        ))}
        <View style={box(pickup.x, pickup.y, 18, 18)}>
          <StopMark outlined role="pickup" />
        </View>
        <View style={[box(dropoff.x, dropoff.y, 18, 18), styles.upright]}>
          <StopMark outlined role="dropoff" />
        </View>
        <Image source={logo} style={[box(0, 0, 52, 52), styles.upright]} />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, radius, space }) => ({
  land: {
    flexGrow: 1,
    minHeight: space(18),
    marginTop: -space(3),
    marginBottom: space(2),
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.sheet,
    backgroundColor: colors.mapLand,
  },
  town: { width: 1, height: 1, transform: [{ rotate: `${-tiltDeg}deg` }] },
  upright: { transform: [{ rotate: `${tiltDeg}deg` }] },
  river: { ...box(0, riverY, townWidth, 64), backgroundColor: colors.mapWater },
  street: { backgroundColor: colors.mapRoad },
  leg: { borderRadius: radius.round, backgroundColor: colors.accent },
}));
