import { createContext, use, useLayoutEffect, useState } from 'react';
import { Platform } from 'react-native';
import { afterClosing } from './afterClosing';

type Show = (isShown: boolean) => void;

/**
 * iOS presents one dialog from a screen and one from each dialog, and silently drops a second. So
 * there the newest of those that stand side by side is shown, and the others return when it closes.
 */
export class Stage {
  private dialogs: Show[] = [];
  private isClearing = false;

  enter(show: Show): () => void {
    const last = this.dialogs.at(-1);
    this.dialogs.push(show);
    if (last || this.isClearing) {
      last?.(false);
      afterClosing(this.showNewest);
    } else {
      show(true);
    }
    return () => {
      this.dialogs = this.dialogs.filter(other => other !== show);
      this.isClearing = true;
      Promise.resolve().then(() => (this.isClearing = false));
      if (this.dialogs.length > 0) {
        afterClosing(this.showNewest);
      }
    };
  }

  private readonly showNewest = () => this.dialogs.at(-1)?.(true);
}

export const StageContext = createContext(new Stage());

export function useIsOnStage(): boolean {
  const stage = use(StageContext);
  const [isShown, show] = useState(Platform.OS !== 'ios');
  useLayoutEffect(
    () => (Platform.OS === 'ios' ? stage.enter(show) : undefined),
    [stage],
  );
  return isShown;
}
