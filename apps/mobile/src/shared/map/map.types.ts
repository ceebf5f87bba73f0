import type { Point, Route } from '@cargo-ride/contract';
import type { ReactNode } from 'react';
import type { Animated } from 'react-native';
import type { IconName } from '../ui';

export interface Viewpoint {
  centre: Point;
  /** 11 shows a town, 14 a district and 17 its doors. */
  zoom: number;
}

/** A viewpoint, or whichever one shows these points and the whole route. */
export type Camera = Viewpoint | { fit: [Point, ...Point[]]; maxZoom?: number };

export type DrawnRoute = Pick<Route, 'polyline' | 'gaps'>;

export interface RouteLines {
  road: Point[];
  gaps: Point[][];
}

export interface VehiclePin extends Point {
  id: string;
  heading: number;
  /** When the fix was taken, in milliseconds since 1970. */
  at: number;
}

export interface DoorPin extends Point {
  /** What a screen reader says. */
  label: string;
  /** What is written over the door. Without it, the door is drawn as `icon`. */
  sign?: string;
  icon: IconName;
  isChosen: boolean;
  onPress: () => void;
}

// The rest is what the phones' and the browser's map each implement.

export interface MapCanvasProps {
  viewpoint: Viewpoint;
  cameraKey?: string | number;
  covered: { top: number; bottom: number };
  lines: RouteLines;
  interactive: boolean;
  onPress?: (point: Point) => void;
  children: ReactNode;
}

/** A vehicle on its way from fix to fix. */
export interface Glide {
  /** `x` is the longitude, and `y` the latitude. */
  position: Animated.ValueXY;
  rotation: Animated.Value;
  firstHeading: number;
}

export interface MapMarkerProps {
  point: Point;
  /** Moves and turns the marker, which then only starts at `point`. */
  glide?: Glide;
  label: string;
  anchor?: 'center' | 'bottom';
  /** Higher ones are drawn on top, and take a tap first. */
  zIndex?: number;
  /** Makes the marker draggable. */
  onDragEnd?: (point: Point) => void;
  onPress?: () => void;
  children: ReactNode;
}
