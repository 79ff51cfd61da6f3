import { isSameName } from '../../../shared/domain/words';
import { useJob } from '../../../shared/ui/hooks/useJob';
import {
  askFirst,
  parseName,
  showToast,
  useEntry,
} from '../../../shared/ui/kit';
import { newOwnKit } from '../domain/ownKits';
import { tickable, withoutUnticked } from '../domain/ticking';
import { useOwnKits } from './useOwnKits';
import { useTicks } from './useTicks';

/** A project with more items than this is seldom wanted whole as one kit. */
const SMALL_JOB = 12;

export function useSaveKit(onSaved: () => void) {
  const project = useJob(job => job.project);
  const items = useJob(job => job.items);
  const own = useOwnKits();
  const name = useEntry('', parseName);
  const choices = tickable(items);
  const ticks = useTicks(
    choices,
    choices.length > SMALL_JOB ? choices.map(({ id }) => id) : [],
  );

  const save = async () => {
    const parsed = name.check();
    if (!parsed.ok || ticks.count === 0) {
      return;
    }
    const namesake = own.all.find(kit => isSameName(kit.name, parsed.value));
    if (
      namesake &&
      !(await askFirst({
        title: `Replace “${namesake.name}”?`,
        message:
          'You already have a kit with this name. Projects that used it stay as they are.',
        action: 'Replace',
        danger: true,
      }))
    ) {
      return;
    }
    const kit = newOwnKit(
      project,
      parsed.value,
      withoutUnticked(items, ticks.unticked),
    );
    own.save({ ...kit, id: namesake?.id ?? kit.id });
    showToast(`Saved “${kit.name}” under My kits`);
    onSaved();
  };

  return { name, choices, ticks, currency: project.currency, save };
}
