import Keyboard from 'lucide-react-native/icons/keyboard';
import Pencil from 'lucide-react-native/icons/pencil';
import Ruler from 'lucide-react-native/icons/ruler';
import { useState } from 'react';
import { View } from 'react-native';
import type { Line, Piece } from '../../../shared/domain/quantities/Line';
import { measurementNotes } from '../../../shared/domain/quantities/measurementNotes';
import { fromBase } from '../../../shared/domain/units/units';
import { useJob } from '../../../shared/ui/hooks/useJob';
import { useNotation } from '../../../shared/ui/hooks/useServices';
import { MeasurementDetails } from '../../../shared/ui/job/MeasurementDetails';
import {
  afterClosing,
  Button,
  Dialog,
  Row,
  Section,
  Text,
} from '../../../shared/ui/kit';
import { useRoutes } from '../../../shared/ui/routes';
import { EntryRow } from './EntryRow';

const FIRST_SHOWN = 5;
const MORE_SHOWN = 50;
const UNNAMED = { length: 'Run', area: 'Area', count: 'Count' };

/** The measurements behind an item's quantity: its own, and those of the items that it follows. */
export function LinkedMeasurements({ line: { item, source } }: { line: Line }) {
  const { projectId, id: itemId } = item;
  const routes = useRoutes();
  const notation = useNotation();
  const system = useJob(job => job.project.unitSystem);
  const sheets = useJob(job => job.sheets);
  const [shown, setShown] = useState(FIRST_SHOWN);
  const [editingId, setEditingId] = useState<string | null>(null);
  const [isChoosingSheet, setChoosingSheet] = useState(false);

  const measureOn = (sheetId: string) =>
    routes.navigate('Viewer', { projectId, sheetId, itemId }, { pop: true });
  const row = ({ measurement, sheet, size, repeats }: Piece, index: number) => {
    const title =
      measurement.name || `${UNNAMED[measurement.kind]} ${index + 1}`;
    const details = () => setEditingId(measurement.id);
    return (
      <EntryRow
        key={index}
        title={title}
        detail={[
          notation.quantity(fromBase(size, source.unit), source.unit),
          sheet?.name ?? 'Typed',
          ...measurementNotes({ ...measurement, repeats }, system, notation),
        ].join(' · ')}
        onPress={
          sheet
            ? () =>
                routes.navigate(
                  'Viewer',
                  {
                    projectId,
                    sheetId: sheet.id,
                    measurementId: measurement.id,
                  },
                  { pop: true },
                )
            : details
        }
        action={{ label: `Edit ${title}`, icon: Pencil, onPress: details }}
      />
    );
  };

  const hidden = source.pieces.length - shown;
  return (
    <Section
      title={
        source.pieces.length > 0
          ? `Measurements (${source.pieces.length})`
          : 'Measurements'
      }
    >
      {source.pieces.length === 0 && (
        <Text tone="soft">
          {item.follows.length > 0
            ? 'None yet. Measure the item that this one follows.'
            : 'None yet.'}
        </Text>
      )}
      {source.pieces.slice(0, shown).map(row)}
      {hidden > 0 && (
        <Button
          label={`Show ${Math.min(hidden, MORE_SHOWN)} more`}
          look="plain"
          onPress={() => setShown(shown + MORE_SHOWN)}
        />
      )}
      {item.isBudget ? (
        <Button
          label="Open quick budget"
          onPress={() =>
            routes.navigate('Budget', { projectId }, { pop: true })
          }
        />
      ) : (
        item.follows.length === 0 && (
          <View className="flex-row flex-wrap gap-2">
            {sheets.length > 0 && (
              <Button
                label="Measure"
                icon={Ruler}
                className="grow"
                onPress={() =>
                  sheets.length > 1
                    ? setChoosingSheet(true)
                    : measureOn(sheets[0].id)
                }
              />
            )}
            <Button
              label="Type a reading"
              icon={Keyboard}
              className="grow"
              onPress={() => routes.push('Field', { projectId, itemId })}
            />
          </View>
        )
      )}
      {isChoosingSheet && (
        <Dialog
          title="Measure on"
          content="rows"
          onClose={() => setChoosingSheet(false)}
        >
          {sheets.map(({ id, name }) => (
            <Row
              key={id}
              title={name}
              onPress={() => {
                setChoosingSheet(false);
                afterClosing(() => measureOn(id));
              }}
            />
          ))}
        </Dialog>
      )}
      {editingId && (
        <MeasurementDetails
          measurementId={editingId}
          canDelete
          onClose={() => setEditingId(null)}
        />
      )}
    </Section>
  );
}
