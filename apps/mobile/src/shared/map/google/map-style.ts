import type { MapStyleElement } from 'react-native-maps';
import type { Colors } from '../../theme';

const hidden = [{ visibility: 'off' }];

export const googleMapStyle = (colors: Colors): MapStyleElement[] => [
  { elementType: 'geometry', stylers: [{ color: colors.mapLand }] },
  { elementType: 'labels.icon', stylers: hidden },
  { elementType: 'labels.text.fill', stylers: [{ color: colors.mapLabel }] },
  { elementType: 'labels.text.stroke', stylers: [{ color: colors.mapLand }] },
  { featureType: 'transit', stylers: hidden },
  {
    featureType: 'road',
    elementType: 'geometry',
    stylers: [{ color: colors.mapRoad }],
  },
  {
    featureType: 'water',
    elementType: 'geometry',
    stylers: [{ color: colors.mapWater }],
  },
];
