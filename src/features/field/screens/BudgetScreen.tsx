import { View } from 'react-native';
import { parseAboveZero } from '../../../shared/domain/numbers/parseNumber';
import { amountIn, plainUnit } from '../../../shared/domain/units/units';
import { useEdit, useJob } from '../../../shared/ui/hooks/useJob';
import { useNotation, useTrades } from '../../../shared/ui/hooks/useServices';
import { KitRateDialog, useKitRate } from '../../../shared/ui/job/KitRate';
import { UndoRedo } from '../../../shared/ui/job/ProjectTopBar';
import {
  ActionBar,
  Button,
  Card,
  NUMBER_KEYBOARD,
  Page,
  ScrollBody,
  Text,
  TopBar,
  ValueField,
} from '../../../shared/ui/kit';
import { useGoBack, type ScreenProps } from '../../../shared/ui/routes';
import {
  emptyBudget,
  fillBudget,
  setFloorArea,
} from '../application/budgetEdits';
import { BudgetRow } from '../components/BudgetRow';
import { floorAreaOf } from '../domain/budget';
import { useBudgetTotal } from '../hooks/useBudgetTotal';
import { useVisit } from '../hooks/useVisit';

export default function BudgetScreen({ navigation }: ScreenProps<'Budget'>) {
  useVisit('budget');
  const notation = useNotation();
  const trades = useTrades();
  const goBack = useGoBack();
  const project = useJob(job => job.project);
  const area = useJob(floorAreaOf);
  const edit = useEdit();
  const isEmpty = useJob(job => !job.items.some(item => item.isBudget));
  const hasRate = useKitRate() !== null;
  const { bid, liveField } = useBudgetTotal();
  const unit = plainUnit('area', project.unitSystem);

  return (
    <Page>
      <TopBar title="Quick budget" subtitle={project.name}>
        <UndoRedo />
      </TopBar>
      <ScrollBody>
        <Card className="p-4">
          <ValueField
            label="Floor area"
            suffix={unit}
            hint={
              area
                ? 'The rates are starting prices. Change them to yours, and untick what the project leaves out.'
                : 'Enter it once, and each trade gets a starting rate. Lump sums need no area.'
            }
            autoFocus={hasRate && !area}
            text={area ? notation.editable(amountIn(area, unit), 0, 2) : ''}
            {...NUMBER_KEYBOARD}
            {...liveField(parseAboveZero, (job, value) =>
              setFloorArea(job, trades, value),
            )}
          />
        </Card>
        <Card>
          <View className="flex-row items-center pl-4">
            <Text variant="label" role="heading" className="flex-1">
              Trades
            </Text>
            <Button
              label={isEmpty ? 'Tick all' : 'Untick all'}
              look="plain"
              onPress={() =>
                edit('Edit budget', job =>
                  isEmpty ? fillBudget(job, trades) : emptyBudget(job),
                )
              }
            />
          </View>
          {trades.map(trade => (
            <BudgetRow key={trade.id} trade={trade} liveField={liveField} />
          ))}
        </Card>
      </ScrollBody>
      <ActionBar>
        <View className="flex-1">
          <Text
            testID="budget-total"
            variant="title"
            figures
            aria-live="polite"
          >
            {notation.money(bid.total, project.currency)}
          </Text>
          <Text variant="caption" tone="soft">
            Bid total, from a cost of{' '}
            {notation.money(bid.subtotal, project.currency)}
          </Text>
        </View>
        <Button
          label="See the bid"
          look="primary"
          onPress={() =>
            navigation.popTo('Project', {
              projectId: project.id,
              screen: 'Bid',
            })
          }
        />
      </ActionBar>
      {!hasRate && <KitRateDialog onCancel={goBack} />}
    </Page>
  );
}
