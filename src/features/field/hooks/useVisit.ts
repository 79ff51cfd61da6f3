import { useEffect } from 'react';
import { useDesk } from '../../../shared/ui/hooks/useJob';
import { showFailure } from '../../../shared/ui/kit';

/** Has Continue come back to this screen. */
export function useVisit(place: 'field' | 'budget'): void {
  const desk = useDesk();
  useEffect(() => {
    desk.visit(place).catch(showFailure);
  }, [desk, place]);
}
