import { isUnpriced, type Line } from '../../../shared/domain/quantities/Line';
import { fromBase } from '../../../shared/domain/units/units';
import { listed } from '../../../shared/domain/words';
import { useJob } from '../../../shared/ui/hooks/useJob';
import { useNotation } from '../../../shared/ui/hooks/useServices';
import { Button, Choice, Fold, Note } from '../../../shared/ui/kit';
import { isMeasuredByHand, type KitItem } from '../domain/Kit';
import { costsOn, measuredLines } from '../domain/sources';
import type { KitFormModel } from '../hooks/useKitForm';

function SourceChoice({
  form,
  leader,
  lines,
  suggests,
}: {
  form: KitFormModel;
  leader: KitItem;
  lines: readonly Line[];
  suggests?: boolean;
}) {
  const notation = useNotation();
  const source = form.sources[leader.id];
  const costs = useJob(job => (source ? costsOn(job, source) : []));
  const sizeOf = ({ source: { total, unit } }: Line) =>
    notation.quantity(fromBase(total, unit), unit);
  // One item behind two leaders would reach their shared followers twice.
  const taken = Object.values(form.sources).filter(other => other !== source);
  const fitting = lines.filter(
    ({ item }) =>
      item.kind === leader.kind && !taken.some(other => other?.id === item.id),
  );
  const unpriced =
    suggests && !source
      ? fitting.filter(({ item }) => isUnpriced(item)).at(-1)
      : undefined;
  return (
    <>
      <Choice
        label={`Measurements for ${leader.name}`}
        options={[
          { value: null, label: 'Measure it next' },
          ...fitting.map(line => ({
            value: line.item.id,
            label: `${line.item.name} · ${sizeOf(line)}`,
          })),
        ]}
        value={source?.id ?? null}
        onChange={id =>
          form.setSource(
            leader.id,
            fitting.find(({ item }) => item.id === id)?.item,
          )
        }
      />
      {unpriced && (
        <Note
          message={`“${unpriced.item.name}” has ${sizeOf(unpriced)} measured and no price yet.`}
        >
          <Button
            label="Price it with this kit"
            onPress={() => form.setSource(leader.id, unpriced.item)}
          />
        </Note>
      )}
      {costs.length > 0 && (
        <Note
          warning
          message={`These measurements are already priced for ${listed(costs.map(({ name }) => `“${name}”`))}. Untick anything below that would be counted twice.`}
        />
      )}
    </>
  );
}

/** Lets what is already measured stand in for the kit's leaders. It shows nothing in a new project. */
export function KitSources({ form }: { form: KitFormModel }) {
  const lines = useJob(job => [
    ...new Set([
      ...measuredLines(job),
      ...Object.values(form.sources).flatMap(
        source => (source && job.line(source.id)) ?? [],
      ),
    ]),
  ]);
  const byHand = form.kit.items
    .filter(isMeasuredByHand)
    .filter(
      ({ id }) =>
        id in form.sources || form.staying.some(item => item.id === id),
    );
  const leaders = byHand.filter(({ kind }) =>
    lines.some(({ item }) => item.kind === kind),
  );
  const main = leaders.find(leader => leader === byHand[0]);
  const others = leaders.filter(leader => leader !== main);
  return (
    <>
      {main && (
        <SourceChoice form={form} leader={main} lines={lines} suggests />
      )}
      {others.length > 0 && (
        <Fold
          title="Use other measurements"
          startOpen={others.some(({ id }) => form.sources[id])}
        >
          {others.map(leader => (
            <SourceChoice
              key={leader.id}
              form={form}
              leader={leader}
              lines={lines}
            />
          ))}
        </Fold>
      )}
    </>
  );
}
