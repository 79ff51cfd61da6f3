import { Badge } from '../../../shared/ui/kit';
import { useWarnings } from '../hooks/useWarnings';

export function WarningCount() {
  const { length } = useWarnings();
  return length > 0 ? <Badge label={String(length)} look="warning" /> : null;
}
