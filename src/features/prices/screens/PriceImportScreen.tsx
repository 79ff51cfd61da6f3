import { useState } from 'react';
import { explainFailure } from '../../../shared/domain/errors';
import {
  ActionBar,
  Button,
  Field,
  Note,
  Page,
  ScrollBody,
  TopBar,
  Waiting,
} from '../../../shared/ui/kit';
import { useGoBack } from '../../../shared/ui/routes';
import { ImportPreview } from '../components/ImportPreview';
import { WithBook } from '../components/WithBook';
import { usePriceList } from '../hooks/usePriceList';

export default function PriceImportScreen() {
  const goBack = useGoBack();
  const { list, error, isReading, paste, pick, reset } = usePriceList();
  const [cells, setCells] = useState('');
  const leave = list && cells ? reset : goBack;

  return (
    <Page>
      <TopBar title="Import prices" subtitle={list?.name} onBack={leave} />
      {isReading ? (
        <Waiting label="Reading the list" />
      ) : list ? (
        <WithBook>
          {book => <ImportPreview list={list} book={book} onCancel={leave} />}
        </WithBook>
      ) : (
        <>
          <ScrollBody>
            {error && <Note warning message={explainFailure(error)} />}
            <Field
              label="Pasted cells"
              hint="Copy the rows in your spreadsheet, with their headings if they have any, and paste them here."
              multiline
              numberOfLines={10}
              autoCorrect={false}
              autoCapitalize="none"
              value={cells}
              onChangeText={setCells}
            />
          </ScrollBody>
          <ActionBar>
            <Button label="Choose a file" onPress={pick} />
            <Button
              label="Preview"
              look="primary"
              disabled={cells.trim() === ''}
              onPress={() => paste(cells)}
            />
          </ActionBar>
        </>
      )}
    </Page>
  );
}
