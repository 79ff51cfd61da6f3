import Copy from 'lucide-react-native/icons/copy';
import Diff from 'lucide-react-native/icons/diff';
import Pencil from 'lucide-react-native/icons/pencil';
import Replace from 'lucide-react-native/icons/replace';
import Trash from 'lucide-react-native/icons/trash';
import { View } from 'react-native';
import { parseWholeNumber } from '../../../shared/domain/numbers/parseNumber';
import {
  Dialog,
  NameDialog,
  NUMBER_KEYBOARD,
  Row,
  Switch,
  ValueField,
} from '../../../shared/ui/kit';
import { useSheetOptions } from '../hooks/useSheetOptions';

export function SheetOptions({
  sheetId,
  onClose,
}: {
  sheetId: string;
  onClose(): void;
}) {
  const { sheet, ...options } = useSheetOptions(sheetId, onClose);
  if (!sheet || !options.showing) {
    return options.dialogs;
  }
  if (options.showing === 'name') {
    return (
      <NameDialog
        title="Rename sheet"
        name={sheet.name}
        onSave={options.setName}
        onClose={onClose}
      />
    );
  }
  return (
    <Dialog title={sheet.name} content="rows" onClose={onClose}>
      <View className="mb-2 gap-2 border-b border-line px-4 pb-3">
        <View className="flex-row gap-3">
          <ValueField
            label="Repeats"
            prefix="×"
            hint="For typical units"
            className="flex-1"
            text={String(sheet.repeats)}
            parse={parseWholeNumber}
            onCommit={options.setRepeats}
            {...NUMBER_KEYBOARD}
          />
          {options.count > 1 && (
            <ValueField
              label="Position"
              suffix={`of ${options.count}`}
              className="flex-1"
              text={String(options.position)}
              parse={options.parsePosition}
              onCommit={options.setPosition}
              {...NUMBER_KEYBOARD}
            />
          )}
        </View>
        <Switch
          label="Reference or counts only"
          detail="The bid check leaves this sheet alone."
          value={!sheet.needsMeasurement}
          onChange={options.setReference}
        />
      </View>
      <Row
        title="Rename"
        icon={Pencil}
        trailing={null}
        onPress={options.rename}
      />
      <Row
        title="Duplicate"
        detail="Measure a detail at its own scale"
        icon={Copy}
        trailing={null}
        onPress={options.duplicate}
      />
      <Row
        title="Replace drawing"
        detail="Put a revised page under the measurements"
        icon={Replace}
        trailing={null}
        onPress={options.replace}
      />
      {sheet.superseded.length > 0 && (
        <Row
          title="Show changes"
          detail="Compare with the drawing it replaced"
          icon={Diff}
          trailing={null}
          onPress={options.compare}
        />
      )}
      <Row
        title="Delete"
        icon={Trash}
        danger
        trailing={null}
        onPress={options.remove}
      />
    </Dialog>
  );
}
