import { fireEvent, screen } from '@testing-library/react-native';
import { Component } from 'react';
import { Animated, View, type ViewProps } from 'react-native';

export const PROVIDER_GOOGLE = 'google';
export const Marker = (props: ViewProps) => <View {...props} />;
export const MarkerAnimated = Animated.createAnimatedComponent(Marker);
export const Polyline = (props: ViewProps) => <View testID="line" {...props} />;

export const animateCamera = jest.fn();

export default class GoogleMap extends Component<ViewProps> {
  animateCamera = animateCamera;

  override render() {
    return <View testID="google-map" {...this.props} />;
  }
}

/** Gives the map the size and the ready signal that a phone would. */
export function layOutMap(layout = { width: 390, height: 500 }) {
  fireEvent(screen.getByTestId('map'), 'layout', { nativeEvent: { layout } });
  fireEvent(screen.getByTestId('google-map'), 'mapReady');
}
