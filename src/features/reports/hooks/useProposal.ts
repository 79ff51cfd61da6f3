import { useEffect, useMemo, useState } from 'react';
import { breathing } from '../../../shared/application/breathing';
import { SHARER } from '../../../shared/application/ports/Sharer';
import { updated } from '../../../shared/domain/job/changes';
import {
  baseLines,
  bidByLocation,
} from '../../../shared/domain/pricing/breakdown';
import { useEdit, useJob } from '../../../shared/ui/hooks/useJob';
import {
  useNotation,
  useService,
  useSettings,
  useTrades,
} from '../../../shared/ui/hooks/useServices';
import { showFailure } from '../../../shared/ui/kit';
import { EXPORTS } from '../application/exportKinds';
import { setInPages } from '../application/printFlow';
import { estimateOf } from '../domain/Estimate';
import { PAPERS, type FlowMark } from '../domain/print/marks';
import { awaitsPrice, isOffered } from '../domain/proposal/clientPrices';
import { proposal } from '../domain/proposal/proposal';
import { wordingOf, type Wording } from '../domain/proposal/wording';
import { useExport } from './useExport';

export function useProposal() {
  const edit = useEdit();
  const exporting = useExport();
  const [trades, settings, notation] = [
    useTrades(),
    useSettings(),
    useNotation(),
  ];
  const [job, project, lines] = useJob(
    open => [open, open.project, open.lines] as const,
  );
  const today = useMemo(() => new Date(), []);

  const [pages, setPages] = useState<readonly FlowMark[][]>([]);
  useEffect(() => {
    const outdated = new AbortController();
    const estimate = estimateOf(job, { trades, settings, notation, today });
    setInPages(proposal(estimate), breathing(outdated.signal)).then(
      setPages,
      showFailure,
    );
    return () => outdated.abort();
  }, [job, project, lines, trades, settings, notation, today]);

  return {
    /** The very marks that are printed. None until they have first been set. */
    pages,
    paper: PAPERS[settings.paper],
    projectName: project.name,
    client: project.client ?? '',
    wording: wordingOf(project.proposal, today),
    hasLetterhead: settings.company.name !== '',
    unpriced: lines.filter(awaitsPrice).length,
    atStartingPrice: lines.filter(
      line => isOffered(line) && line.item.isStartingPrice,
    ).length,
    lacksLocations:
      project.proposal.pricesBy === 'location' &&
      !bidByLocation(baseLines(lines), project).some(place => place.location),
    exporting,
    verb: useService(SHARER).verb,
    send: () => exporting.start(EXPORTS.proposal),
    setClient: (client: string) =>
      edit('Change client', now => [
        updated('projects', now.project, { client: client || null }),
      ]),
    /** Null goes back to the usual. */
    reword: <Key extends keyof Wording>(key: Key, value: Wording[Key] | null) =>
      edit('Edit proposal', now => [
        updated('projects', now.project, {
          proposal: { ...now.project.proposal, [key]: value ?? undefined },
        }),
      ]),
  };
}

export type ProposalView = ReturnType<typeof useProposal>;
