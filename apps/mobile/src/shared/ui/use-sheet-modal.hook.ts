import type { BottomSheetModal } from '@gorhom/bottom-sheet';
import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type RefObject,
} from 'react';
import { BackHandler, Keyboard, Platform } from 'react-native';

interface SheetModal {
  ref: RefObject<BottomSheetModal | null>;
  onChange: (index: number) => void;
  onDismiss: () => void;
}

type Phase = 'hidden' | 'rising' | 'shown' | 'falling';

/**
 * Makes the library's imperative modal follow `open`. The modal jams if told
 * to turn round half-way, so each move waits for the one before to end.
 */
export function useSheetModal(open: boolean, onClose: () => void): SheetModal {
  const ref = useRef<BottomSheetModal>(null);
  const [phase, setPhase] = useState<Phase>('hidden');
  if (open && phase === 'hidden') setPhase('rising');
  if (!open && phase === 'shown') setPhase('falling');

  // A falling modal no longer takes new props, so its callback must look them up.
  const onUserDismiss = useRef<(() => void) | null>(null);
  useEffect(() => {
    onUserDismiss.current = phase === 'falling' ? null : onClose;
  });

  useEffect(() => {
    if (phase === 'hidden' || phase === 'shown') return;
    Keyboard.dismiss();
    if (phase === 'rising') ref.current?.present();
    else ref.current?.dismiss();
  }, [phase]);

  // Android's Back closes the sheet, and not the screen beneath it.
  const close = useEffectEvent(onClose);
  useEffect(() => {
    if (!open || Platform.OS !== 'android') return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      close();
      return true;
    });
    return () => listener.remove();
  }, [open]);

  return {
    ref,
    onChange: () => setPhase(now => (now === 'rising' ? 'shown' : now)),
    onDismiss() {
      onUserDismiss.current?.();
      setPhase('hidden');
    },
  };
}
