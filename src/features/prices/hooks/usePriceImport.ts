import { useRoute } from '@react-navigation/native';
import type { OutsideFile } from '../../../shared/application/ports/FileStore';
import { recipe } from '../../../shared/application/token';
import { useService } from '../../../shared/ui/hooks/useServices';
import { useRoutes } from '../../../shared/ui/routes';

/** Hands a file to the import screen, since an address cannot carry one. */
export const PICKED_LIST = recipe<{ file: OutsideFile | null }>(
  'PickedList',
  () => ({ file: null }),
);

/** With the spreadsheets that it cannot read, since the import says how to save those. */
export const isPriceList = ({ name }: OutsideFile): boolean =>
  /\.(csv|tsv|xls[xm]?|ods)$/i.test(name);

/** Opens the import on a file, or with null on its field for pasted cells. */
export function usePriceImport(): (file: OutsideFile | null) => void {
  const routes = useRoutes();
  const picked = useService(PICKED_LIST);
  const isOpen = useRoute().name === 'PriceImport';
  return file => {
    picked.file = file;
    routes[isOpen ? 'replace' : 'navigate']('PriceImport');
  };
}
