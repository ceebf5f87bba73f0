import {
  createRef,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { createStyles } from '../theme';

// A tap must never reach a control that it was not meant for. So the spot of a
// button that was tapped is covered, and a button that costs something rests
// whenever it appears or its label changes. Each lasts as long as this.
const guardMs = 600;
const fingerRadius = 32;

interface Spot {
  left: number;
  top: number;
}

const shield = createRef<{ cover(pageX: number, pageY: number): void }>();

/** A press by keyboard or screen reader has no spot. */
export function coverTappedSpot(event?: GestureResponderEvent): void {
  const { pageX, pageY } = event?.nativeEvent ?? {};
  if (pageX && pageY) shield.current?.cover(pageX, pageY);
}

/** Takes the second tap of a double tap, whatever lies there by then. Mounted once, above everything else. */
export function TapShield(): ReactElement {
  const styles = useStyles();
  const frame = useRef<View>(null);
  const [spot, setSpot] = useState<Spot>();
  useImperativeHandle(shield, () => ({
    cover(pageX, pageY) {
      // In a wide browser the app does not start at the page's corner.
      const { x = 0, y = 0 } = frame.current?.getBoundingClientRect() ?? {};
      setSpot({ left: pageX - x, top: pageY - y });
    },
  }));
  useEffect(() => {
    if (!spot) return;
    const timer = setTimeout(() => setSpot(undefined), guardMs);
    return () => clearTimeout(timer);
  }, [spot]);

  return (
    <View ref={frame} aria-hidden collapsable={false} style={styles.frame}>
      {spot && <View collapsable={false} style={[styles.shield, spot]} />}
    </View>
  );
}

/** True for a moment after each new `meaning`, and never without one. */
export function useIsResting(meaning?: string): boolean {
  const [restedFor, setRestedFor] = useState<string>();
  useEffect(() => {
    if (!meaning) return;
    const timer = setTimeout(() => setRestedFor(meaning), guardMs);
    return () => clearTimeout(timer);
  }, [meaning]);
  return !!meaning && restedFor !== meaning;
}

const useStyles = createStyles(() => ({
  frame: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
  shield: {
    position: 'absolute',
    width: 2 * fingerRadius,
    height: 2 * fingerRadius,
    margin: -fingerRadius,
  },
}));
