import { View } from 'react-native';
import { SETTINGS_BOOK } from '../../../shared/application/SettingsBook';
import { parsePercent } from '../../../shared/domain/numbers/parseNumber';
import {
  useNotation,
  useService,
  useSettings,
} from '../../../shared/ui/hooks/useServices';
import {
  NUMBER_KEYBOARD,
  Section,
  Text,
  ValueField,
} from '../../../shared/ui/kit';
import {
  CurrencyField,
  UnitSystemField,
} from '../../../shared/ui/RegionFields';

const PERCENTAGES = [
  ['wastePct', 'Default waste'],
  ['contingencyPct', 'Contingency'],
  ['overheadPct', 'Overhead'],
  ['profitPct', 'Profit'],
] as const;

export function DefaultsCard() {
  const book = useService(SETTINGS_BOOK);
  const settings = useSettings();
  const notation = useNotation();
  const hasRates = Object.keys(settings.labourRates).length > 0;
  return (
    <Section title="Defaults">
      <Text tone="soft">
        For new projects and items. No existing bid changes, and counts start
        with no waste.
      </Text>
      <View className="flex-row flex-wrap gap-3">
        {PERCENTAGES.map(([key, label]) => (
          <ValueField
            key={key}
            label={label}
            suffix="%"
            className="grow basis-2/5"
            text={notation.editable(settings[key])}
            parse={parsePercent}
            onCommit={value => book.change({ [key]: value })}
            {...NUMBER_KEYBOARD}
          />
        ))}
      </View>
      <UnitSystemField
        value={settings.unitSystem}
        onChange={unitSystem => book.change({ unitSystem })}
      />
      <CurrencyField
        value={settings.currency}
        hint={
          hasRates
            ? 'Changing it converts nothing, so check your labour rates.'
            : undefined
        }
        onChange={currency => book.change({ currency })}
      />
    </Section>
  );
}
