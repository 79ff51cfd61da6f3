import { View } from 'react-native';
import { counted } from '../../../shared/domain/words';
import {
  Button,
  Fold,
  Note,
  Segmented,
  type Option,
} from '../../../shared/ui/kit';
import { useRoutes } from '../../../shared/ui/routes';
import { useIsWide } from '../../../shared/ui/theme';
import type { Wording } from '../domain/proposal/wording';
import type { ProposalView } from '../hooks/useProposal';
import { ProposalForm } from './ProposalForm';

const PRICES_BY: Option<Wording['pricesBy']>[] = [
  { value: 'sum', label: 'One sum' },
  { value: 'trade', label: 'By trade' },
  { value: 'location', label: 'By location' },
  { value: 'item', label: 'By item' },
];

const itemsAre = (count: number) => counted(count, 'item is', 'items are');

/** What to see to before sending, how prices show, and the wording. */
export function ProposalControls({ view }: { view: ProposalView }) {
  const routes = useRoutes();
  const { unpriced, atStartingPrice, wording } = view;
  const cautions = [
    unpriced > 0 &&
      `${itemsAre(unpriced)} unpriced, and listed as “Price to follow”.`,
    atStartingPrice > 0 &&
      `${itemsAre(atStartingPrice)} still at a kit's starting price.`,
    wording.validUntil < wording.date && 'It expires before its own date.',
  ].filter(Boolean);
  return (
    <View className="gap-3 pb-3">
      {cautions.length > 0 && <Note warning message={cautions.join(' ')} />}
      {!view.hasLetterhead && (
        <Note message="Your name, logo and terms are not on it yet.">
          <Button
            label="Add company details"
            onPress={() => routes.navigate('Company')}
          />
        </Note>
      )}
      <Segmented
        label="Prices"
        options={PRICES_BY}
        value={wording.pricesBy}
        onChange={by => view.reword('pricesBy', by)}
      />
      {view.lacksLocations && (
        <Note message="For a price in each place, name your rooms or give measurements a location." />
      )}
      <Fold
        title="Wording"
        summary="Client, site, dates, scope and terms"
        startOpen={useIsWide()}
      >
        <ProposalForm view={view} />
      </Fold>
    </View>
  );
}
