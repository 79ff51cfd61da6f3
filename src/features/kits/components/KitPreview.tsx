import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import type { LineItem, OwnKit } from '../../../shared/domain/entities';
import { Button, Card, Dialog, Text } from '../../../shared/ui/kit';
import { useIsWide } from '../../../shared/ui/theme';
import type { Addition } from '../domain/addKit';
import type { Kit } from '../domain/Kit';
import { useKitForm } from '../hooks/useKitForm';
import { EditKitDialog } from './EditKitDialog';
import { KitExchange } from './KitExchange';
import { KitItems } from './KitItems';
import { KitQuestions } from './KitQuestions';
import { KitSources } from './KitSources';

interface Props {
  kit: Kit;
  /** The stored kit, when it is the user's own. */
  own: OwnKit | undefined;
  toPrice: LineItem | undefined;
  onAdded(addition: Addition): void;
  onClose(): void;
}

/** A kit with its questions and items: beside the list where there is room, and over it on a phone. */
export function KitPreview({ kit, own, toPrice, onAdded, onClose }: Props) {
  const isWide = useIsWide();
  const form = useKitForm(kit, toPrice, onAdded);
  const [isEditing, setEditing] = useState(false);

  const body = (
    <>
      <Text tone="soft" className="-mt-1">
        {kit.summary}
      </Text>
      <KitExchange {...form.exchange} />
      <KitSources form={form} />
      <KitQuestions questions={form.questions} />
      <KitItems form={form} />
      {!own && (
        <Text variant="caption" tone="soft">
          Starting prices: material, labour and equipment, before markup. Check
          them against your own.
        </Text>
      )}
      {own && isEditing && (
        <EditKitDialog kit={own} onClose={() => setEditing(false)} />
      )}
    </>
  );
  const buttons = (
    <>
      {own && <Button label="Edit kit" onPress={() => setEditing(true)} />}
      <Button
        label="Add kit"
        look="primary"
        icon={Plus}
        className={isWide ? 'min-w-44' : 'grow'}
        disabled={form.ticks.count === 0}
        onPress={form.add}
      />
    </>
  );

  return isWide ? (
    <Card className="mb-6 flex-[3]">
      <ScrollView keyboardShouldPersistTaps="handled">
        <Text variant="heading" role="heading" className="px-6 pt-5">
          {kit.name}
        </Text>
        <View className="gap-4 px-6 pb-5 pt-2">{body}</View>
      </ScrollView>
      <View className="flex-row justify-end gap-3 border-t border-line px-6 py-3">
        {buttons}
      </View>
    </Card>
  ) : (
    <Dialog title={kit.name} onClose={onClose} footer={buttons}>
      {body}
    </Dialog>
  );
}
