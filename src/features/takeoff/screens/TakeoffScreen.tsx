import BookOpen from 'lucide-react-native/icons/book-open';
import Calculator from 'lucide-react-native/icons/calculator';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ListChecks from 'lucide-react-native/icons/list-checks';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import PencilRuler from 'lucide-react-native/icons/pencil-ruler';
import Plus from 'lucide-react-native/icons/plus';
import Receipt from 'lucide-react-native/icons/receipt';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Save from 'lucide-react-native/icons/save';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useJob } from '../../../shared/ui/hooks/useJob';
import { ProjectTopBar } from '../../../shared/ui/job/ProjectTopBar';
import {
  Blank,
  Button,
  Card,
  IconButton,
  Menu,
  Page,
  Row,
  ScrollBody,
  type MenuEntry,
} from '../../../shared/ui/kit';
import { useRoutes } from '../../../shared/ui/routes';
import { useIsWide } from '../../../shared/ui/theme';
import { SaveKitDialog } from '../../kits';
import { RepriceFromBook } from '../../prices';
import { NewItemDialog } from '../components/NewItemDialog';
import { TakeoffFilters } from '../components/TakeoffFilters';
import { TakeoffRows } from '../components/TakeoffRows';
import { TypedCostDialog } from '../components/TypedCostDialog';
import { useIsRoomy } from '../hooks/useIsRoomy';
import { useTakeoffList } from '../hooks/useTakeoffList';

export default function TakeoffScreen() {
  const isWide = useIsWide();
  const isRoomy = useIsRoomy();
  const routes = useRoutes();
  const projectId = useJob(job => job.project.id);
  const list = useTakeoffList();
  const [dialog, open] = useState<
    'menu' | 'item' | 'cost' | 'kit' | 'reprice' | null
  >(null);

  const close = () => open(null);
  const adding = {
    tradeId: list.tradeIds.length === 1 ? list.tradeIds[0] : undefined,
    onClose: close,
    onAdded() {
      close();
      list.showAll();
    },
  };
  const kit = {
    title: 'Add from cost kit',
    icon: PackagePlus,
    onPress() {
      // A filter would hide the kit's items as they arrive.
      list.showAll();
      routes.navigate('Kits', { projectId });
    },
  };
  const kitButton = (
    <Button label={kit.title} icon={kit.icon} onPress={kit.onPress} />
  );
  const menuButton = (
    <IconButton
      label="Takeoff menu"
      icon={Ellipsis}
      className="border border-line bg-card"
      onPress={() => open('menu')}
    />
  );
  const typedWays: MenuEntry[] = [
    {
      title: 'Field measurements',
      detail: 'Type tape readings, with no plan',
      icon: PencilRuler,
      onPress: () => routes.navigate('Field', { projectId }),
    },
    {
      title: 'Quick budget',
      detail: 'A rate or a lump sum for each trade',
      icon: Calculator,
      onPress: () => routes.navigate('Budget', { projectId }),
    },
    {
      title: 'Unmeasured cost',
      detail: 'A permit, a dumpster or supervision',
      icon: Receipt,
      onPress: () => open('cost'),
    },
  ];

  return (
    <Page inTabs>
      <ProjectTopBar>
        {isWide && kitButton}
        {isWide && isRoomy ? (
          <Button
            label="New item"
            icon={Plus}
            look="primary"
            onPress={() => open('item')}
          />
        ) : (
          <IconButton
            label="New item"
            icon={Plus}
            onPress={() => open('item')}
          />
        )}
        {isWide && menuButton}
      </ProjectTopBar>

      {list.itemCount > 0 && (
        <TakeoffFilters list={list}>{!isWide && menuButton}</TakeoffFilters>
      )}
      {list.shownCount > 0 ? (
        <TakeoffRows list={list}>{!isWide && kitButton}</TakeoffRows>
      ) : list.itemCount > 0 ? (
        <ScrollBody>
          <Blank
            icon={SearchX}
            title="No items match"
            message="Try fewer words, or another trade."
          >
            <Button label="Show all items" onPress={list.showAll} />
          </Blank>
        </ScrollBody>
      ) : (
        <ScrollBody>
          <Blank
            icon={ListChecks}
            title="No items yet"
            message="Add priced items from a cost kit, or measure on a sheet and price it here."
          >
            {!isWide && (
              <Button
                label={kit.title}
                icon={kit.icon}
                look="primary"
                onPress={kit.onPress}
              />
            )}
          </Blank>
          <Card className="w-full max-w-md self-center py-1">
            {typedWays.map(way => (
              <Row key={way.title} {...way} />
            ))}
          </Card>
        </ScrollBody>
      )}

      {dialog === 'menu' && (
        <Menu
          title="Takeoff"
          onClose={close}
          entries={[
            !isWide && {
              ...kit,
              title: 'Cost kits',
              detail: 'Priced items and assemblies',
            },
            ...typedWays,
            list.itemCount > 0 && {
              title: 'Save as a kit',
              detail: 'Keep items for the next project',
              icon: Save,
              onPress: () => open('kit'),
            },
            {
              title: 'Price book',
              detail: "Your own and your suppliers' prices",
              icon: BookOpen,
              onPress: () => routes.navigate('PriceBook'),
            },
            list.itemCount > 0 && {
              title: 'Reprice from price book',
              detail: 'See the differences first',
              icon: RefreshCw,
              onPress: () => open('reprice'),
            },
          ]}
        />
      )}
      {dialog === 'item' && <NewItemDialog {...adding} />}
      {dialog === 'cost' && <TypedCostDialog {...adding} />}
      {dialog === 'kit' && <SaveKitDialog onClose={close} />}
      {dialog === 'reprice' && <RepriceFromBook onClose={close} />}
    </Page>
  );
}
