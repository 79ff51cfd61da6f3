import { useMemo, useState } from 'react';
import { View } from 'react-native';
import type { Price } from '../../../shared/domain/entities';
import { Choice, Column } from '../../../shared/ui/kit';
import { useIsWide } from '../../../shared/ui/theme';
import type { PriceBook } from '../domain/PriceBook';
import { usePriceWords } from '../hooks/usePriceWords';
import { BookMenu } from './BookMenu';
import { SearchField } from './fields';
import { PriceRows } from './PriceRows';

/** Past this many, a section is quicker to search for than to pick. */
const MOST_SECTIONS = 200;

export function BookList({
  book,
  onOpen,
}: {
  book: PriceBook;
  onOpen(price: Price): void;
}) {
  const isWide = useIsWide();
  const words = usePriceWords();
  const [search, setSearch] = useState('');
  const [chosen, choose] = useState<string | null>(null);
  const sections = useMemo(() => book.sections(), [book]);
  const section = chosen !== null && sections.has(chosen) ? chosen : null;
  const shown = useMemo(
    () => book.search(search, section),
    [book, search, section],
  );

  const sectionChoice = sections.size > 0 && sections.size <= MOST_SECTIONS && (
    <Choice<string | null>
      label="Show section"
      hideLabel
      className={isWide ? 'w-56' : ''}
      options={[
        { value: null, label: 'All sections' },
        ...[...sections].map(([name, length]) => ({
          value: name,
          label: name,
          detail: words.count({ length }),
        })),
      ]}
      value={section}
      onChange={choose}
    />
  );
  return (
    <>
      <Column className="gap-2 pb-3">
        <View className="flex-row items-center gap-2">
          <SearchField
            className="flex-1"
            value={search}
            onChangeText={setSearch}
          />
          {isWide && sectionChoice}
          <BookMenu book={book} shown={shown} onDeleted={() => setSearch('')} />
        </View>
        {!isWide && sectionChoice}
      </Column>
      <PriceRows
        asCard
        prices={shown}
        filter={`${search}\n${section}`}
        onPress={onOpen}
      />
    </>
  );
}
