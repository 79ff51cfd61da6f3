import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import {
  FILE_STORE,
  type OutsideFile,
} from '../../../shared/application/ports/FileStore';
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

const BAR_STEPS = 25;

/** Reads a picked file, or pasted cells, as far as its tables. Closing the screen calls it off. */
export function usePriceList() {
  const files = useService(FILE_STORE);
  const picked = useService(PICKED_LIST);
  const [progress, setProgress] = useState(0);
  const reading = useRef<AbortController | null>(null);
  useEffect(() => () => reading.current?.abort(), []);
  const { data, error, isPending, mutate, reset } = useMutation({
    async mutationFn(source: OutsideFile | string): Promise<ReadList> {
      reading.current = new AbortController();
      setProgress(0);
      const watch = {
        signal: reading.current.signal,
        onProgress: (done: number) =>
          setProgress(Math.floor(done * BAR_STEPS) / BAR_STEPS),
      };
      const [name, list] =
        typeof source === 'string'
          ? ['Pasted cells', await listFromText(source, watch)]
          : [source.name, await listFromFile(files, source, watch)];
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
    progress,
    paste: (cells: string) => mutate(cells),
    pick: usePickList(mutate),
    reset,
  };
}
