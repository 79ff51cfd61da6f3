import { useMemo } from 'react';
import {
  readUnsigned,
  type DecimalMark,
} from '../../../shared/domain/numbers/parseNumber';
import { counted } from '../../../shared/domain/words';
import { useNotation } from '../../../shared/ui/hooks/useServices';
import {
  ActionBar,
  Button,
  Fold,
  Note,
  ScrollBody,
  Section,
  Segmented,
  Waiting,
} from '../../../shared/ui/kit';
import { CurrencyField } from '../../../shared/ui/RegionFields';
import type { ImportPlan } from '../application/planImport';
import type { ReusedCode, ReusedCodes } from '../domain/lists/PriceMatcher';
import { holdsPrices } from '../domain/lists/tables';
import type { MeaningOfM } from '../domain/lists/unitLabels';
import type { PriceBook } from '../domain/PriceBook';
import { unknownUnits } from '../domain/unknownUnits';
import {
  useImportPreview,
  type ImportPreviewModel,
} from '../hooks/useImportPreview';
import type { ReadList } from '../hooks/usePriceList';
import { ColumnFields } from './ColumnFields';
import { BasisField, UnitMapFields } from './fields';
import { ImportRows, ImportCounts } from './ImportOutcome';

type Choosing = Pick<ImportPreviewModel, 'choices' | 'choose'> & {
  plan: ImportPlan;
};

function reusedQuestion(reused: readonly ReusedCode[]): string {
  const [{ code, was, name }] = reused;
  const others =
    reused.length > 1
      ? ` ${counted(reused.length - 1, 'more code has', 'more codes have')} two names.`
      : '';
  return `Code ${code} is “${was}”, and now also “${name}”.${others} Keep both if they are different products. If it is only renamed, linked items follow it.`;
}

/** What the list leaves in doubt. Import waits for the answers. */
function Doubts({ plan, choices, choose }: Choosing) {
  const notation = useNotation();
  const figure = plan.doubtfulFigure;
  return (
    <>
      {figure !== null && (
        <Note
          warning
          message={`The price “${figure}” can be read two ways. Which is it?`}
        >
          <Segmented<DecimalMark | undefined>
            label="Decimal mark"
            hideLabel
            options={(['.', ','] as const).map(value => ({
              value,
              label: `${notation.editable(readUnsigned(figure, value) ?? 0)} (${figure.includes(value) ? 'decimal' : 'whole'})`,
            }))}
            value={choices.mark}
            onChange={mark => choose({ mark })}
          />
        </Note>
      )}
      {plan.hasDoubtfulM && (
        <Note warning message="What does the unit “M” mean in this list?">
          <Segmented<MeaningOfM | undefined>
            label="Meaning of M"
            hideLabel
            options={[
              { value: 'thousand', label: 'Per thousand' },
              { value: 'metre', label: 'Per metre' },
            ]}
            value={choices.m}
            onChange={m => choose({ m })}
          />
        </Note>
      )}
      {plan.reusedCodes.length > 0 && (
        <Note warning message={reusedQuestion(plan.reusedCodes)}>
          <Segmented<ReusedCodes | undefined>
            label="A code with two names"
            hideLabel
            options={[
              { value: 'other product', label: 'Keep both' },
              { value: 'renamed', label: 'Only renamed' },
            ]}
            value={choices.reusedCodes}
            onChange={reusedCodes => choose({ reusedCodes })}
          />
        </Note>
      )}
      {!choices.tables.some(holdsPrices) && (
        <Note warning message="Choose the name column and the price column." />
      )}
    </>
  );
}

function UnknownUnits({ plan, choices, choose }: Choosing) {
  const labels = useMemo(() => {
    const rows = plan.added.concat(plan.changed, plan.unchanged);
    return new Map([...unknownUnits(rows.map(({ price }) => price))].sort());
  }, [plan]);
  return (
    labels.size > 0 && (
      <Fold
        title="Unknown units"
        summary={[...labels.keys()].slice(0, 6).join(', ')}
      >
        <UnitMapFields
          labels={labels}
          onMap={(label, unit) =>
            choose({ units: new Map(choices.units).set(label, unit) })
          }
        />
      </Fold>
    )
  );
}

export function ImportPreview({
  list,
  book,
  onCancel,
}: {
  list: ReadList;
  book: PriceBook;
  onCancel(): void;
}) {
  const { plan, choices, choose, isReady, isSaving, confirm } =
    useImportPreview(list, book);
  if (!plan) {
    return <Waiting label="Reading the list" />;
  }
  return (
    <>
      <ScrollBody>
        <ImportCounts plan={plan} />
        <Doubts {...{ plan, choices, choose }} />
        <ColumnFields
          tables={choices.tables}
          onChange={tables => choose({ tables })}
        />
        {(plan.currency ?? plan.basis) !== undefined && (
          <Section title="These prices">
            {plan.currency !== undefined && (
              <CurrencyField
                value={choices.currency ?? plan.currency}
                onChange={currency => choose({ currency })}
              />
            )}
            {plan.basis !== undefined && (
              <BasisField
                value={choices.basis ?? plan.basis}
                onChange={basis => choose({ basis })}
              />
            )}
          </Section>
        )}
        <UnknownUnits {...{ plan, choices, choose }} />
        <ImportRows plan={plan} />
      </ScrollBody>
      <ActionBar>
        <Button label="Cancel" disabled={isSaving} onPress={onCancel} />
        <Button
          label="Import"
          look="primary"
          className="min-w-32"
          disabled={!isReady}
          busy={isSaving}
          onPress={confirm}
        />
      </ActionBar>
    </>
  );
}
