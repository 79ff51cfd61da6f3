import { useState } from 'react';
import type { LineItem } from '../../../shared/domain/entities';
import {
  KIT_CURRENCY,
  kitRateOf,
} from '../../../shared/domain/pricing/kitRate';
import { useDesk, useEdit, useJob } from '../../../shared/ui/hooks/useJob';
import {
  askFirst,
  hideToast,
  showFailure,
  showToast,
} from '../../../shared/ui/kit';
import { useLinkedPrices } from '../../prices';
import { addKit, isInJob, type Addition } from '../domain/addKit';
import type { Kit } from '../domain/Kit';
import { pricedFor } from '../domain/kitPrices';
import { answered } from '../domain/questions';
import { doubledItems, firstSources, withSource } from '../domain/sources';
import { tickable, withoutUnticked } from '../domain/ticking';
import { useAnswers } from './useAnswers';
import { useTicks } from './useTicks';

/** One kit on its way into the project: its answers, ticks, sources and prices. */
export function useKitForm(
  listed: Kit,
  toPrice: LineItem | undefined,
  onAdded: (addition: Addition) => void,
) {
  const desk = useDesk();
  const edit = useEdit();
  const project = useJob(job => job.project);
  const [sources, setSources] = useState(() =>
    firstSources(desk.job, listed, toPrice),
  );
  const [otherRate, setOtherRate] = useState<number | null>(null);
  const [isAskingRate, setAskingRate] = useState(false);

  const knownRate =
    listed.currency === KIT_CURRENCY ? kitRateOf(project) : otherRate;
  const rate = listed.currency === project.currency ? 1 : knownRate;
  const questions = useAnswers(listed, sources);
  // An answer can change what a pack covers, so linked prices are converted after it.
  const sized = answered(listed, questions.answers);
  const linked = useLinkedPrices(sized);
  const kit =
    rate === null ? sized : linked.shown(pricedFor(sized, project, rate));
  const doubled = useJob(job => doubledItems(job, listed, sources));
  const choices = tickable(kit.items);
  const ticks = useTicks(choices, doubled);

  const add = async () => {
    const wrong = questions.fields.find(({ answer }) => answer === undefined);
    if (wrong) {
      questions.showProblems();
      showToast(`Check “${wrong.question.label}” first.`);
      return;
    }
    hideToast();
    if (rate === null) {
      setAskingRate(true);
      return;
    }
    const priced = await linked.toAdd(kit);
    if (
      isInJob(desk.job, kit) &&
      !(await askFirst({
        title: `Add “${kit.name}” again?`,
        message:
          'This project already has items from this kit. You will get a second set, measured and priced on its own.',
        action: 'Add again',
      }))
    ) {
      return;
    }
    const items = withoutUnticked(priced.items, ticks.unticked);
    const addition = addKit(desk.job, { ...kit, items }, sources);
    if (
      edit(
        `Add ${kit.name}`,
        () => addition.changes,
        addition.toMeasure ? undefined : `Added “${kit.name}”`,
      )
    ) {
      onAdded(addition);
    }
  };

  return {
    kit,
    choices,
    staying: withoutUnticked(kit.items, ticks.unticked),
    doubled,
    ticks,
    questions,
    sources,
    setSource: (item: LineItem, leaderId: string | null) =>
      setSources(now => withSource(now, item, leaderId)),
    exchange: {
      from: listed.currency,
      to: project.currency,
      rate,
      isAsking: isAskingRate,
      setAsking: setAskingRate,
      setOtherRate,
    },
    add: () => add().catch(showFailure),
  };
}

export type KitFormModel = ReturnType<typeof useKitForm>;
