import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileCog from 'lucide-react-native/icons/file-cog';
import Keyboard from 'lucide-react-native/icons/keyboard';
import MapPin from 'lucide-react-native/icons/map-pin';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Tag from 'lucide-react-native/icons/tag';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useJob } from '../../../shared/ui/hooks/useJob';
import { useSaveState } from '../../../shared/ui/hooks/useServices';
import { UndoRedo } from '../../../shared/ui/job/ProjectTopBar';
import {
  Badge,
  Icon,
  IconButton,
  Menu,
  Tappable,
  Text,
} from '../../../shared/ui/kit';
import { useGoBack } from '../../../shared/ui/routes';
import { useIsWide } from '../../../shared/ui/theme';
import { SheetOptions } from '../../sheets';
import { useFace, useOpenSheet } from '../hooks/useOpenSheet';
import { useSheetCommands } from '../hooks/useSheetCommands';
import { useLabelSwitch } from '../hooks/useSwitches';
import { useViewerKeys } from '../hooks/useViewerKeys';
import { LocationDialog } from './LocationDialog';
import { ScaleBadge } from './scale/ScaleBadge';
import { SheetSwitcher } from './SheetSwitcher';
import { ShortcutsDialog } from './ShortcutsDialog';

function SaveMark() {
  const state = useSaveState();
  const hasFailed = state === 'full' || state === 'failed';
  return (
    <View className="flex-row items-center gap-1 px-1">
      {state === 'saved' && <Icon glyph={Check} tone="soft" size={14} />}
      <Text variant="caption" tone={hasFailed ? 'danger' : 'soft'}>
        {hasFailed ? 'Unsaved' : state === 'saved' ? 'Saved' : 'Saving'}
      </Text>
    </View>
  );
}

/** In mid-shape, Undo takes back a point rather than the shape before. */
function UndoButtons() {
  const { faces } = useOpenSheet();
  const isMidShape = useFace(face => !!face.takeBack);
  return (
    <UndoRedo
      instead={isMidShape ? () => faces.getState().takeBack?.() : undefined}
    />
  );
}

function SheetTitle({ onPress }: { onPress(): void }) {
  const { sheet } = useOpenSheet();
  const { width } = useWindowDimensions();
  const projectName = useJob(job => job.project.name);
  const isWide = useIsWide();
  return (
    <Tappable
      aria-label={`Switch sheet: ${sheet.name}`}
      className={`min-h-11 shrink ${isWide ? 'flex-row items-center gap-2' : 'justify-center'}`}
      onPress={onPress}
    >
      {isWide && (
        <Text tone="soft" numberOfLines={1} className="max-w-56 shrink-[9]">
          {projectName} /
        </Text>
      )}
      <View className="shrink flex-row items-center gap-1">
        <Text variant="row" numberOfLines={1} className="shrink">
          {sheet.name}
        </Text>
        <Icon glyph={ChevronDown} size={16} />
      </View>
      <View className="flex-row items-center gap-1 overflow-hidden">
        <ScaleBadge sheet={sheet} />
        {sheet.repeats > 1 && (
          <Badge label={`× ${sheet.repeats}`} look="selected" />
        )}
        {!isWide && width >= 360 && <SaveMark />}
      </View>
    </Tappable>
  );
}

export function ViewerTopBar() {
  const { sheet } = useOpenSheet();
  const isWide = useIsWide();
  const goBack = useGoBack();
  const { turn } = useSheetCommands();
  const [hasLabels, flipLabels] = useLabelSwitch();
  const [open, setOpen] = useState<
    'sheets' | 'menu' | 'options' | 'location' | 'keys' | null
  >(null);
  const onClose = () => setOpen(null);
  useViewerKeys(() => setOpen('keys'));

  const entries = [
    {
      title: 'Turn sheet',
      detail: 'A quarter turn clockwise',
      icon: RotateCw,
      onPress: turn,
    },
    {
      title: hasLabels ? 'Hide labels' : 'Show labels',
      detail: 'The quantity on each shape',
      icon: Tag,
      onPress: flipLabels,
    },
    {
      title: 'Location',
      detail: 'The phase, floor or room of new measurements',
      icon: MapPin,
      onPress: () => setOpen('location'),
    },
    {
      title: 'Sheet options',
      detail: 'Rename, repeat, duplicate, replace or delete',
      icon: FileCog,
      onPress: () => setOpen('options'),
    },
  ];
  return (
    <View className="min-h-[60px] flex-row items-center border-b border-line bg-card px-1">
      <IconButton
        label="Back"
        icon={ChevronLeft}
        className={isWide ? 'mx-3' : 'mx-0'}
        onPress={goBack}
      />
      <View className="flex-1 flex-row">
        <SheetTitle onPress={() => setOpen('sheets')} />
      </View>
      {isWide && <SaveMark />}
      <UndoButtons />
      {isWide && (
        <IconButton
          label="Keyboard shortcuts"
          icon={Keyboard}
          onPress={() => setOpen('keys')}
        />
      )}
      <IconButton
        label="More"
        icon={Ellipsis}
        onPress={() => setOpen('menu')}
      />
      {open === 'sheets' && <SheetSwitcher onClose={onClose} />}
      {open === 'menu' && (
        <Menu title={sheet.name} entries={entries} onClose={onClose} />
      )}
      {open === 'options' && (
        <SheetOptions sheetId={sheet.id} onClose={onClose} />
      )}
      {open === 'location' && <LocationDialog onClose={onClose} />}
      {open === 'keys' && <ShortcutsDialog onClose={onClose} />}
    </View>
  );
}
