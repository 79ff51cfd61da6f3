import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import type { ProposalText } from '../../../../shared/domain/entities';
import {
  accepted,
  refused,
  type Parser,
} from '../../../../shared/domain/numbers/parseNumber';

const USUALLY_VALID_DAYS = 30;

export type Wording = Required<ProposalText>;

const dayOf = (moment: Date) => formatISO(moment, { representation: 'date' });

const isDay = (text = '') =>
  /^\d{4}-\d\d-\d\d$/.test(text) && isValid(parseISO(text));

/** Only this order of year, month and day reads the same in every country. */
export const parseDay: Parser<string> = text =>
  isDay(text.trim())
    ? accepted(text.trim())
    : refused('Enter a date as YYYY-MM-DD.');

/** What the user has typed, with the usual in place of the rest. */
export function wordingOf(typed: ProposalText, today: Date): Wording {
  const date = (isDay(typed.date) && typed.date) || dayOf(today);
  return {
    title: typed.title || 'Proposal',
    site: typed.site ?? '',
    date,
    validUntil:
      (isDay(typed.validUntil) && typed.validUntil) ||
      dayOf(addDays(parseISO(date), USUALLY_VALID_DAYS)),
    scope: typed.scope ?? '',
    inclusions: typed.inclusions ?? '',
    exclusions: typed.exclusions ?? '',
    paymentTerms: typed.paymentTerms ?? '',
    pricesBy: typed.pricesBy ?? 'trade',
  };
}
