import { useState } from 'react';
import { isUnpriced, type Line } from '../../../shared/domain/quantities/Line';
import { fromBase } from '../../../shared/domain/units/units';
import { counted, listed } from '../../../shared/domain/words';
import { useJob } from '../../../shared/ui/hooks/useJob';
import { useNotation } from '../../../shared/ui/hooks/useServices';
import { Choice, Fold, Note } from '../../../shared/ui/kit';
import { isMeasuredByHand, type KitItem } from '../domain/Kit';
import { costsOn, mayFit, measuredLines } from '../domain/sources';
import type { KitFormModel } from '../hooks/useKitForm';

/** More unpriced items than this would push the kit itself out of view. */
const FEW = 3;
const MOST_LISTED = 30;

/** Lets what is already measured stand in for the kit's leaders. It shows nothing in a new project. */
export function KitSources({ form }: { form: KitFormModel }) {
  const { sources } = form;
  const notation = useNotation();
  const used = Object.values(sources).flat();
  const [usedAtFirst] = useState(used);
  const byHand = form.kit.items
    .filter(isMeasuredByHand)
    .filter(
      ({ id }) => id in sources || form.staying.some(item => item.id === id),
    );
  const lines = useJob(job =>
    [
      ...new Set([
        ...measuredLines(job),
        ...used.flatMap(({ id }) => job.line(id) ?? []),
      ]),
    ].filter(({ item }) => byHand.some(({ kind }) => kind === item.kind)),
  );
  const costs = useJob(job => [
    ...new Set(used.flatMap(source => costsOn(job, source))),
  ]);

  const labelOf = ({ item, source: { total, unit } }: Line) =>
    `${item.name} · ${notation.quantity(fromBase(total, unit), unit)}`;
  const leaderOf = ({ item }: Line) =>
    byHand.find(({ id }) => sources[id]?.some(each => each.id === item.id));
  const unpriced = lines.filter(({ item }) => isUnpriced(item));
  const likely = unpriced.filter(
    ({ item }) =>
      mayFit(item, form.kit) || usedAtFirst.some(({ id }) => id === item.id),
  );
  const unlikely = unpriced.filter(line => !likely.includes(line));
  const reusable = (leader: KitItem) =>
    lines.filter(({ item }) => !isUnpriced(item) && item.kind === leader.kind);

  const lineChoice = (line: Line) => (
    <Choice
      key={line.item.id}
      label={labelOf(line)}
      hint={
        leaderOf(line) && line.item.steps.length > 0
          ? 'The kit uses its own sizes, not this item’s conversions.'
          : null
      }
      options={[
        { value: null, label: 'Not with this kit' },
        ...byHand
          .filter(({ kind }) => kind === line.item.kind)
          .map(({ id, name }) => ({ value: id, label: name })),
      ]}
      value={leaderOf(line)?.id ?? null}
      onChange={leaderId => form.setSource(line.item, leaderId)}
    />
  );
  const lineChoices = (some: Line[]) =>
    some
      .filter((line, index) => index < MOST_LISTED || leaderOf(line))
      .map(lineChoice);
  const sourceChoice = (leader: KitItem) => {
    const chosen = reusable(leader).find(line => leaderOf(line) === leader);
    return (
      <Choice
        key={leader.id}
        label={`Measurements for ${leader.name}`}
        options={[
          { value: undefined, label: 'Measure it next' },
          ...reusable(leader).map(line => ({
            value: line,
            label: labelOf(line),
          })),
        ]}
        value={chosen}
        onChange={line => {
          if (chosen) {
            form.setSource(chosen.item, null);
          }
          if (line) {
            form.setSource(line.item, leader.id);
          }
        }}
      />
    );
  };

  const leaders = byHand.filter(
    leader =>
      reusable(leader).length > 0 &&
      !(sources[leader.id]?.length && sources[leader.id].every(isUnpriced)),
  );
  const main = leaders.find(
    leader => leader === byHand[0] && likely.length === 0,
  );
  const others = leaders.filter(leader => leader !== main);
  return (
    <>
      {likely.length > 0 && (
        <Fold
          title="Price what you have measured"
          summary={`${counted(likely.length, 'item has', 'items have')} no price yet`}
          startOpen={likely.length <= FEW || likely.some(leaderOf)}
        >
          {lineChoices(likely)}
        </Fold>
      )}
      {main && sourceChoice(main)}
      {others.length + unlikely.length > 0 && (
        <Fold
          title="Use other measurements"
          startOpen={others.some(({ id }) =>
            sources[id]?.some(source => !isUnpriced(source)),
          )}
        >
          {others.map(sourceChoice)}
          {lineChoices(unlikely)}
        </Fold>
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
