import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import {
  FILE_STORE,
  type OutsideFile,
} from '../../../shared/application/ports/FileStore';
import { WORKBOOKS } from '../../../shared/application/ports/Workbooks';
import { Refusal } from '../../../shared/domain/errors';
import { useService } from '../../../shared/ui/hooks/useServices';
import { listFromFile, listFromText } from '../application/readList';
import { findTables, type Table } from '../domain/lists/tables';
import { usePickList } from './usePickList';
import { PICKED_LIST } from './usePriceImport';

export interface ReadList {
  readonly name: string;
  readonly delimiter: string | null;
  readonly tables: readonly Table[];
}

/** Reads a picked file, or pasted cells, as far as its tables. */
export function usePriceList() {
  const files = useService(FILE_STORE);
  const workbooks = useService(WORKBOOKS);
  const picked = useService(PICKED_LIST);
  const { data, error, isPending, mutate, reset } = useMutation({
    async mutationFn(source: OutsideFile | string): Promise<ReadList> {
      const [name, list] =
        typeof source === 'string'
          ? ['Pasted cells', await listFromText(source)]
          : [source.name, await listFromFile({ files, workbooks }, source)];
      const tables = findTables(list);
      if (tables.length === 0) {
        throw new Refusal(
          'No prices were found. A list needs a row for each price, with its name in one column and the price in another.',
        );
      }
      return { name, tables, delimiter: list.delimiter };
    },
  });
  useEffect(() => {
    if (picked.file) {
      mutate(picked.file);
    }
  }, [picked, mutate]);
  return {
    list: data,
    error,
    isReading: isPending,
    paste: (cells: string) => mutate(cells),
    pick: usePickList(mutate),
    reset,
  };
}
