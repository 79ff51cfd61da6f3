import ListChecks from 'lucide-react-native/icons/list-checks';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import {
  signedMoney,
  type PricedAlternate,
} from '../../../shared/domain/pricing/alternates';
import { counted } from '../../../shared/domain/words';
import { useNotation } from '../../../shared/ui/hooks/useServices';
import { Button, Menu, NameDialog, Row, Text } from '../../../shared/ui/kit';
import { useAlternates } from '../hooks/useAlternates';
import { AlternateItems } from './AlternateItems';

function whatItDoes({ adds, deducts }: PricedAlternate): string {
  const [added, deducted] = [adds, deducts].map(({ length }) =>
    counted(length, 'item'),
  );
  if (adds.length > 0) {
    return deducts.length > 0
      ? `Swaps ${deducted} for ${added}`
      : `Adds ${added}`;
  }
  return deducts.length > 0 ? `Deducts ${deducted}` : 'No items yet';
}

export function Alternates() {
  const notation = useNotation();
  const { alternates, currency, open, show, close, ...act } = useAlternates();
  return (
    <>
      <Text tone="soft">
        Options for the client, with the same markups. What one adds is outside
        the final total, and what it deducts is inside.
      </Text>
      {alternates.map(alternate => (
        <Row
          key={alternate.id}
          title={alternate.name}
          detail={whatItDoes(alternate)}
          className="rounded-xl border border-line"
          trailing={
            <Text variant="row" figures>
              {signedMoney(notation, alternate.change, currency)}
            </Text>
          }
          onPress={() => show('menu', alternate)}
        />
      ))}
      <Button label="New alternate" icon={Plus} onPress={act.add} />

      {open?.step === 'menu' && (
        <Menu
          title={open.alternate.name}
          onClose={() => close('menu')}
          entries={[
            {
              title: 'Choose items',
              icon: ListChecks,
              onPress: () => show('items', open.alternate),
            },
            {
              title: 'Rename',
              icon: Pencil,
              onPress: () => show('name', open.alternate),
            },
            {
              title: 'Delete',
              icon: Trash,
              danger: true,
              onPress: () => act.remove(open.alternate),
            },
          ]}
        />
      )}
      {open?.step === 'name' && (
        <NameDialog
          title={
            open.alternate.name ? 'Rename alternate' : 'Name the alternate'
          }
          name={open.alternate.name}
          onSave={name => act.name(open.alternate, name)}
          onClose={() => close('name')}
        />
      )}
      {open?.step === 'items' && (
        <AlternateItems
          alternate={open.alternate}
          onClose={() => close('items')}
        />
      )}
    </>
  );
}
