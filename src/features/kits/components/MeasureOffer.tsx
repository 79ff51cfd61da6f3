import Ruler from 'lucide-react-native/icons/ruler';
import { useState } from 'react';
import type { Kind, LineItem } from '../../../shared/domain/entities';
import { useJob } from '../../../shared/ui/hooks/useJob';
import {
  afterClosing,
  Button,
  Choice,
  Dialog,
  Text,
} from '../../../shared/ui/kit';
import { useRoutes } from '../../../shared/ui/routes';

const VERBS: Record<Kind, string> = {
  length: 'trace',
  area: 'outline',
  count: 'count',
};

interface Props {
  item: LineItem;
  /** The sheet that the user came from. */
  sheetId: string | undefined;
  onClose(): void;
  onDone(): void;
}

/** Follows the adding of a kit, with the way to its first measurement. */
export function MeasureOffer({ item, sheetId, onClose, onDone }: Props) {
  const routes = useRoutes();
  const sheets = useJob(job => job.sheets);
  const [place, setPlace] = useState(
    sheetId ??
      (sheets.find(sheet => sheet.scaleUnitsPerPx) ?? sheets.at(0))?.id ??
      null,
  );
  const measure = () => {
    const target = { projectId: item.projectId, itemId: item.id };
    if (place) {
      routes.popTo('Viewer', { ...target, sheetId: place });
    } else {
      routes.popTo('Field', target);
    }
  };
  const closeThen = (next: () => void) => () => {
    onClose();
    afterClosing(next);
  };
  return (
    <Dialog
      title="Kit added"
      onClose={onClose}
      footer={
        <>
          <Button label="Not now" onPress={closeThen(onDone)} />
          <Button
            label="Start measuring"
            look="primary"
            icon={Ruler}
            className="grow"
            onPress={closeThen(measure)}
          />
        </>
      }
    >
      <Text tone="soft">
        {place
          ? `Next, ${VERBS[item.kind]} “${item.name}” on the plan.`
          : `Next, type the measurements for “${item.name}”.`}{' '}
        The bid fills in as you go.
      </Text>
      {sheets.length > 0 && (
        <Choice
          label="Measure on"
          options={[
            ...sheets.map(({ id, name }) => ({ value: id, label: name })),
            { value: null, label: 'No plan: type tape readings' },
          ]}
          value={place}
          onChange={setPlace}
        />
      )}
    </Dialog>
  );
}
