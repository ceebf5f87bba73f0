import { timing } from '@cargo-ride/contract';
import { useEffect, useRef, useState } from 'react';
import { Animated, Easing } from 'react-native';
import type { Glide, VehiclePin } from './map.types';

const longestGlideMs = timing.idleFixIntervalS * 1000;
const longestTurnMs = 800;

// Eased legs would make the van brake at every fix. Markers take no native driver.
const steadily = { easing: Easing.linear, useNativeDriver: false };

/** The angle nearest to `from` that points at `heading`: from 350 to 10 it is 370. */
const turnTowards = (from: number, heading: number): number =>
  heading + 360 * Math.round((from - heading) / 360);

/** Moves a vehicle from wherever it is drawn to each newer fix, taking as long as the fix took to come. */
export function useGlide(vehicle: VehiclePin): Glide {
  const [glide] = useState(() => ({
    position: new Animated.ValueXY({ x: vehicle.lng, y: vehicle.lat }),
    rotation: new Animated.Value(vehicle.heading),
    firstHeading: vehicle.heading,
  }));
  const target = useRef(vehicle);
  const leg = useRef<Animated.CompositeAnimation>(null);
  const legEndsAt = useRef(0);

  useEffect(() => {
    const gapMs = Math.min(vehicle.at - target.current.at, longestGlideMs);
    if (gapMs <= 0) return;
    // A fix hard on the heels of another must not rush what is left of that leg.
    const duration = Math.max(gapMs, legEndsAt.current - Date.now());
    legEndsAt.current = Date.now() + duration;
    const heading = turnTowards(target.current.heading, vehicle.heading);
    target.current = { ...vehicle, heading };
    leg.current?.stop();
    leg.current = Animated.parallel([
      Animated.timing(glide.position, {
        ...steadily,
        duration,
        toValue: { x: vehicle.lng, y: vehicle.lat },
      }),
      Animated.timing(glide.rotation, {
        ...steadily,
        duration: Math.min(duration, longestTurnMs),
        toValue: heading,
      }),
    ]);
    leg.current.start();
  }, [vehicle, glide]);

  useEffect(() => () => leg.current?.stop(), []);

  return glide;
}
