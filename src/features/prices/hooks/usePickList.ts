import type { OutsideFile } from '../../../shared/application/ports/FileStore';
import { PICKERS } from '../../../shared/application/ports/Pickers';
import { recipe } from '../../../shared/application/token';
import { useService } from '../../../shared/ui/hooks/useServices';
import { showFailure } from '../../../shared/ui/kit';

/** Hands a picked file from the price book to the import screen, since an address cannot carry one. */
export const PICKED_LIST = recipe<{ file: OutsideFile | null }>(
  'PickedList',
  () => ({ file: null }),
);

export function usePickList(onPicked: (file: OutsideFile) => void): () => void {
  const pickers = useService(PICKERS);
  return () => {
    pickers
      .pickFiles('priceList')
      .then(([file]) => file && onPicked(file), showFailure);
  };
}
