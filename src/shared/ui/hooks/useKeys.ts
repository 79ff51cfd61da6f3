import { useContext, useEffect, useEffectEvent } from 'react';
import {
  KEYS_AND_WHEEL,
  type KeyPress,
} from '../../application/ports/KeysAndWheel';
import { useNotices } from '../kit/notices';
import { InViewContext, useService } from './useServices';

/** Hears keys while its screen is in view with no dialog over it. Return true for a key that was used. */
export function useKeys(onKey: (press: KeyPress) => boolean): void {
  const keys = useService(KEYS_AND_WHEEL);
  const isInView = useContext(InViewContext);
  const hear = useEffectEvent((press: KeyPress) => {
    const { layers, questions } = useNotices.getState();
    return layers.length + questions.length === 0 && onKey(press);
  });
  useEffect(
    () => (isInView ? keys.onKey(press => hear(press)) : undefined),
    [isInView, keys],
  );
}
