import BookOpen from 'lucide-react-native/icons/book-open';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import type { Price } from '../../../shared/domain/entities';
import {
  ActionBar,
  Blank,
  Button,
  Page,
  ScrollBody,
  showToast,
  TopBar,
} from '../../../shared/ui/kit';
import { BookList } from '../components/BookList';
import { PriceDialog } from '../components/PriceDialog';
import { WithBook } from '../components/WithBook';
import { usePickList } from '../hooks/usePickList';
import { usePriceBook } from '../hooks/usePriceBook';
import { usePriceImport } from '../hooks/usePriceImport';
import { usePriceWords } from '../hooks/usePriceWords';

export default function PriceBookScreen() {
  const words = usePriceWords();
  const { book } = usePriceBook();
  const [editing, edit] = useState<Partial<Price> | null>(null);
  const startImport = usePriceImport();
  const pick = usePickList(startImport);

  return (
    <Page>
      <TopBar
        title="Price book"
        subtitle={book?.prices.length ? words.count(book.prices) : undefined}
      >
        <Button label="Add price" icon={Plus} onPress={() => edit({})} />
      </TopBar>
      <WithBook>
        {read =>
          read.prices.length > 0 ? (
            <BookList book={read} onOpen={edit} />
          ) : (
            <ScrollBody>
              <Blank
                icon={BookOpen}
                title="No prices yet"
                message="Import a supplier's list from CSV or Excel, paste cells from a spreadsheet, or add your own. Every project can use them."
              />
            </ScrollBody>
          )
        }
      </WithBook>
      <ActionBar>
        <Button label="Paste cells" onPress={() => startImport(null)} />
        <Button label="Import prices" look="primary" onPress={pick} />
      </ActionBar>
      {book && editing && (
        <PriceDialog
          title={editing.id ? 'Edit price' : 'New price'}
          book={book}
          start={editing}
          onSaved={({ name }) => !editing.id && showToast(`Added ${name}`)}
          onClose={() => edit(null)}
        />
      )}
    </Page>
  );
}
