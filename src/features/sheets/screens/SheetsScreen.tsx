import ArrowDownAZ from 'lucide-react-native/icons/arrow-down-a-z';
import FileUp from 'lucide-react-native/icons/file-up';
import Layers from 'lucide-react-native/icons/layers';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { ScrollView } from 'react-native';
import { ProjectTopBar } from '../../../shared/ui/job/ProjectTopBar';
import {
  Blank,
  Button,
  Column,
  Field,
  IconButton,
  Page,
} from '../../../shared/ui/kit';
import { useIsWide } from '../../../shared/ui/theme';
import { SelectionBar } from '../components/SelectionBar';
import { SheetGrid } from '../components/SheetGrid';
import { AddendumOffer, FinishingProgress } from '../components/SheetNotices';
import { SheetOptions } from '../components/SheetOptions';
import { useSheets } from '../hooks/useSheets';

export default function SheetsScreen() {
  const sheets = useSheets();
  const isWide = useIsWide();
  return (
    <Page inTabs>
      <ProjectTopBar>
        {sheets.count > 0 &&
          (isWide ? (
            <Button
              label="Import plan"
              look="primary"
              icon={FileUp}
              onPress={sheets.importPlan}
            />
          ) : (
            <IconButton
              label="Import plan"
              icon={Plus}
              onPress={sheets.importPlan}
            />
          ))}
      </ProjectTopBar>
      {sheets.count > 0 ? (
        <SheetSet sheets={sheets} />
      ) : (
        <ScrollView contentContainerStyle={{ flexGrow: 1 }}>
          <Blank
            icon={Layers}
            title="No sheets yet"
            message="Import a PDF or a photo of the plan. Each page becomes a sheet to measure on."
          >
            <Button
              label="Import plan"
              look="primary"
              icon={FileUp}
              onPress={sheets.importPlan}
            />
            <Button
              label="Measure without a plan"
              onPress={sheets.measureOnSite}
            />
          </Blank>
        </ScrollView>
      )}
      {sheets.optionsFor && (
        <SheetOptions
          key={sheets.optionsFor}
          sheetId={sheets.optionsFor}
          onClose={() => sheets.showOptions(null)}
        />
      )}
      {sheets.dialogs}
    </Page>
  );
}

function SheetSet({ sheets }: { sheets: ReturnType<typeof useSheets> }) {
  const { selection } = sheets;
  const Action = useIsWide() ? Button : IconButton;
  const isSelecting = selection.chosen !== null;
  return (
    <>
      {(sheets.count > 1 || isSelecting) && (
        <Column width="table" className="flex-row items-center gap-2 pb-1.5">
          <Field
            label="Search sheets"
            hideLabel
            placeholder="Search sheets"
            icon={Search}
            autoCorrect={false}
            returnKeyType="search"
            className="flex-1"
            value={sheets.query}
            onChangeText={sheets.setQuery}
          />
          {isSelecting ? (
            <Button label="Done" onPress={selection.end} />
          ) : (
            <>
              <Action
                label="Sort by name"
                icon={ArrowDownAZ}
                onPress={sheets.sort}
              />
              <Action
                label="Select many"
                icon={ListChecks}
                onPress={selection.begin}
              />
            </>
          )}
        </Column>
      )}
      {sheets.shownIds.length > 0 ? (
        <SheetGrid
          sheetIds={sheets.shownIds}
          selected={selection.chosen}
          onPress={isSelecting ? selection.toggle : sheets.open}
          onLongPress={selection.toggle}
          onOptions={sheets.showOptions}
        />
      ) : (
        <Blank
          icon={Search}
          title="No sheets match"
          message="Search looks at each sheet's name and the words printed on it."
        >
          <Button label="Clear search" onPress={() => sheets.setQuery('')} />
        </Blank>
      )}
      {isSelecting ? (
        <SelectionBar selection={selection} />
      ) : (
        <>
          {!sheets.optionsFor && <AddendumOffer />}
          <FinishingProgress />
        </>
      )}
    </>
  );
}
