import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useSettings } from '../../../shared/ui/hooks/useServices';
import { showFailure, showToast } from '../../../shared/ui/kit';
import { useRoutes } from '../../../shared/ui/routes';
import {
  planImport,
  type ImportChoices,
  type ImportPlan,
} from '../application/planImport';
import { pricesToSave } from '../application/pricesToSave';
import type { PriceBook } from '../domain/PriceBook';
import { usePriceBook } from './usePriceBook';
import type { ReadList } from './usePriceList';
import { usePriceWords } from './usePriceWords';

/** The user's choices about a list, and what importing it that way would do. */
export function useImportPreview(
  { tables, delimiter }: ReadList,
  bookAtStart: PriceBook,
) {
  const routes = useRoutes();
  const words = usePriceWords();
  const usualCurrency = useSettings().currency;
  const { saveOrFail } = usePriceBook();
  // Following the book would work the whole preview out again as the screen closes.
  const [book] = useState(bookAtStart);
  const [choices, setChoices] = useState<ImportChoices>({ tables });
  const [planned, setPlanned] = useState<[ImportPlan, ImportChoices]>();
  useEffect(() => {
    const signal = { aborted: false };
    planImport(choices, { book, delimiter, usualCurrency, signal }).then(
      plan => !signal.aborted && setPlanned([plan, choices]),
      showFailure,
    );
    return () => {
      signal.aborted = true;
    };
  }, [choices, book, delimiter, usualCurrency]);

  const saving = useMutation({
    async mutationFn(agreed: ImportPlan) {
      const prices = await pricesToSave(agreed, book);
      await saveOrFail(prices);
      showToast(
        prices.length > 0
          ? `Imported ${words.count(prices)}`
          : 'The book already has these prices',
      );
    },
    onError: showFailure,
  });

  const [plan, plannedFor] = planned ?? [];
  const isReady =
    plan !== undefined &&
    plannedFor === choices &&
    plan.added.length + plan.changed.length + plan.unchanged.length > 0 &&
    (plan.doubtfulFigure === null || choices.mark !== undefined) &&
    (!plan.hasDoubtfulM || choices.m !== undefined) &&
    (plan.reusedCodes.length === 0 || choices.reusedCodes !== undefined);
  return {
    plan,
    choices,
    choose: (more: Partial<ImportChoices>) =>
      setChoices(now => ({ ...now, ...more })),
    isReady,
    isSaving: saving.isPending,
    confirm: () =>
      plan &&
      saving.mutate(plan, { onSuccess: () => routes.popTo('PriceBook') }),
  };
}

export type ImportPreviewModel = ReturnType<typeof useImportPreview>;
