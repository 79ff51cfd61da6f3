import {
  baseLines,
  bidByLocation,
} from '../../../shared/domain/pricing/breakdown';
import { useJob } from '../../../shared/ui/hooks/useJob';
import { Text } from '../../../shared/ui/kit';
import { useMoney } from '../hooks/useMoney';
import { Figure } from './Figure';

export function ByLocation() {
  const money = useMoney();
  const { lines, project } = useJob(job => ({
    lines: job.lines,
    project: job.project,
  }));
  const places = bidByLocation(baseLines(lines), project);
  return places.some(place => place.location) ? (
    places.map(({ location, bid }) => (
      <Figure
        key={location ?? ''}
        label={location ?? 'No location'}
        detail={`${money(bid.subtotal)} before markups`}
        value={money(bid.total)}
      />
    ))
  ) : (
    <Text tone="soft">
      Name your rooms, or give measurements a location such as a phase or floor,
      and each one's price shows here.
    </Text>
  );
}
