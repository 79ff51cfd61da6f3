import { useState } from 'react';
import type { SheetScale } from '../../../shared/domain/entities';
import type { Segment } from '../../../shared/domain/geometry/points';
import {
  lengthParser,
  type TapeLength,
} from '../../../shared/domain/numbers/parseLength';
import { TAPE_UNITS, unitOf } from '../../../shared/domain/units/units';
import { useEdit, useJob } from '../../../shared/ui/hooks/useJob';
import { usePreference } from '../../../shared/ui/hooks/usePreference';
import { useNotation } from '../../../shared/ui/hooks/useServices';
import { showToast, useEntry } from '../../../shared/ui/kit';
import { calibrate, confirmScale } from '../application/setScale';
import {
  checkAgainst,
  doubtAbout,
  riskOfSpan,
  scaleFrom,
  type Doubt,
} from '../domain/calibrating';
import { sizesOf } from '../domain/sizes';
import type { Action } from './Face';
import { useOpenSheet, useReadings } from './useOpenSheet';
import { useScaleOffer } from './useScaleOffer';

/** Says what another scale would do to the open sheet's measurements; '' if nothing. */
export function useScaleEffect(): (scale: SheetScale) => string {
  const { sheet } = useOpenSheet();
  const shapes = useJob(job => job.measurementsOn(sheet.id));
  const { quantity } = useReadings();
  return scale => {
    const [before, after] = [sheet, scale].map(each => sizesOf(shapes, each));
    const changes = (['length', 'area'] as const)
      .filter(kind => before.has(kind))
      .map(
        kind =>
          `${quantity(kind, before.get(kind) ?? 0)} → ${quantity(kind, after.get(kind) ?? 0)}`,
      );
    return changes.length === 0
      ? ''
      : [...changes, ...(before.has('count') ? ['counts unchanged'] : [])].join(
          ', ',
        );
  };
}

export interface KnownDistanceOptions {
  span: Segment;
  /** `check` tests a picked scale, and `across` tests an image at right angles to its calibration. */
  purpose: 'calibrate' | 'check' | 'across';
  onSaved(): void;
}

/** A reason to stop before saving, with the ways to go on. */
interface Query {
  readonly message: string;
  readonly answers: readonly Action[];
}

export function useKnownDistance({
  span,
  purpose,
  onSaved,
}: KnownDistanceOptions) {
  const { sheet } = useOpenSheet();
  const notation = useNotation();
  const edit = useEdit();
  const effectOf = useScaleEffect();
  const offered = useScaleOffer();
  const printed = offered?.offer.isChecked ? offered.offer.scale : undefined;
  const system = useJob(job => job.project.unitSystem);
  const [unit, setUnit] = usePreference(
    `calibrationUnit.${system}`,
    TAPE_UNITS,
    system === 'metric' ? 'm' : 'ft',
  );
  const entry = useEntry('', lengthParser(unit));
  const typed = `${entry.field.value} ${unit}`;
  const [queried, setQueried] = useState<(Query & { typed: string }) | null>(
    null,
  );
  const known = entry.parsed.ok ? entry.parsed.value : null;
  const spelt = (length: { value: number; unit: string }, like: TapeLength) =>
    notation.distance(length, unitOf(like.unit).system ?? system, 16);

  const calibrateFrom = (length: TapeLength) => {
    const effect = effectOf(scaleFrom(span, length));
    if (
      edit(
        'Calibrate',
        () => calibrate(sheet, span, length),
        effect && `Recalibrated: ${effect}`,
      )
    ) {
      onSaved();
    }
  };

  const reasonFor = ({ likelier, metresWide }: Doubt) => {
    if (metresWide === undefined) {
      return `By the sheet's printed dimensions, that is ${spelt(likelier, likelier)}.`;
    }
    const width =
      metresWide < 1
        ? `${notation.number(metresWide * 100, 0, 1)} cm`
        : `${notation.number(metresWide / 1000, 0, 1)} km`;
    return `That would make this sheet ${width} wide.`;
  };

  const queryAbout = (length: TapeLength): Query | null => {
    const doubt = doubtAbout(sheet, span, length, printed);
    const keep = {
      label: `Keep ${notation.amount(length)}`,
      run: () => calibrateFrom(length),
    };
    if (doubt) {
      const { likelier } = doubt;
      const correct = {
        label: `Use ${spelt(likelier, likelier)}`,
        run() {
          setUnit(likelier.unit);
          saveLength(likelier);
        },
      };
      return {
        message: `${reasonFor(doubt)} Is the dimension in ${unitOf(likelier.unit).name}?`,
        answers: [keep, correct],
      };
    }
    const { reads, outBy, agrees } = checkAgainst(sheet, span, length);
    const finding = `This dimension reads ${spelt(reads, length)} at the present scale, which is ${notation.percent(100 * outBy, 1)} out.`;
    const cause =
      purpose === 'across'
        ? 'The image is stretched, so no one scale fits both ways. A flat scan or the PDF will measure truer.'
        : 'The print may be reduced.';
    return purpose === 'calibrate' || agrees
      ? null
      : {
          message: `${finding} ${cause}`,
          answers: [{ ...keep, label: 'Calibrate from this dimension' }],
        };
  };

  function saveLength(length: TapeLength) {
    const query = queryAbout(length);
    if (query) {
      setQueried({
        ...query,
        typed: `${entry.field.value} ${length === known ? unit : length.unit}`,
      });
    } else if (purpose === 'calibrate') {
      calibrateFrom(length);
    } else if (edit('Check scale', () => confirmScale(sheet, span))) {
      showToast(
        `Checked against ${spelt(length, length)}. The scale is right.`,
      );
      onSaved();
    }
  }

  const risk = riskOfSpan(span);
  return {
    unit,
    setUnit,
    field: entry.field,
    echo:
      known &&
      `Read as ${[...new Set([notation.amount(known), spelt(known, known)])].join(' = ')}`,
    advice:
      risk &&
      `These points are close together: one pixel out would move every area by ${notation.percent(100 * risk, 0)}. A longer dimension is safer.`,
    effect:
      known && (purpose === 'calibrate' || queried?.typed === typed)
        ? effectOf(scaleFrom(span, known))
        : '',
    query: queried?.typed === typed ? queried : null,
    save() {
      if (known) {
        saveLength(known);
      }
      entry.check();
    },
  };
}
