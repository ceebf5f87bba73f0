import type { ClassCode } from '@cargo-ride/contract';
import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { createStyles, useTheme } from '../../../shared/theme';

type Paint = 'body' | 'hold' | 'glass' | 'tyre' | 'hub';

/** A box from the picture's lower left corner, with its corners clockwise from the top left. */
type Part = [
  paint: Paint,
  left: number,
  bottom: number,
  width: number,
  height: number,
  corners: number[],
];

const wheelAt = (left: number): Part[] => [
  ['tyre', left, 0, 10, 10, [5, 5, 5, 5]],
  ['hub', left + 3, 3, 4, 4, [2, 2, 2, 2]],
];

/** From the side, facing right, all to one scale. */
const drawings: Record<ClassCode, Part[]> = {
  small_van: [
    ['body', 7, 4, 35, 18, [3, 12, 0, 2]],
    ['body', 30, 4, 19, 10, [0, 6, 2, 0]],
    ['hold', 9, 13, 17, 7, [1.5, 1, 1, 1]],
    ['glass', 28, 13, 11, 7, [1, 7, 1, 1]],
    ...wheelAt(11),
    ...wheelAt(35),
  ],
  van: [
    ['body', 3, 4, 45, 26, [3, 14, 0, 2]],
    ['body', 36, 4, 18, 12, [0, 6, 2, 0]],
    ['hold', 5, 15, 29, 13, [1.5, 1, 1, 1]],
    ['glass', 36, 15, 10, 9, [1, 7, 1, 1]],
    ...wheelAt(9),
    ...wheelAt(40),
  ],
  box_truck: [
    ['body', 0, 9, 41, 28, [2, 2, 1, 1]],
    ['hold', 2, 11, 37, 24, [1, 1, 1, 1]],
    ['tyre', 1, 5, 43, 3, [1, 0, 0, 1]],
    ['body', 42, 4, 15, 23, [2, 7, 2, 0]],
    ['glass', 46, 15, 9, 9, [1, 5, 1, 1]],
    ...wheelAt(8),
    ...wheelAt(43),
  ],
};

interface VehiclePictureProps {
  classCode: ClassCode;
  selected: boolean;
}

export function VehiclePicture({
  classCode,
  selected,
}: VehiclePictureProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const paints: Record<Paint, string> = {
    body: selected ? colors.accent : colors.textSecondary,
    hold: `${colors.card}40`,
    glass: colors.mapWater,
    tyre: colors.text,
    hub: colors.border,
  };
  const styleOf = ([
    paint,
    left,
    bottom,
    width,
    height,
    corners,
  ]: Part): ViewStyle => ({
    position: 'absolute',
    left,
    bottom,
    width,
    height,
    borderTopLeftRadius: corners[0],
    borderTopRightRadius: corners[1],
    borderBottomRightRadius: corners[2],
    borderBottomLeftRadius: corners[3],
    backgroundColor: paints[paint],
  });
  return (
    <View aria-hidden style={styles.frame}>
      {drawings[classCode].map(part => (
        <View key={part.join()} style={styleOf(part)} />
      ))}
    </View>
  );
}

const useStyles = createStyles(() => ({ frame: { width: 57, height: 37 } }));
