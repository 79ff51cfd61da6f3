import type { OutsideFile } from '../../../shared/application/ports/FileStore';
import { PICKERS } from '../../../shared/application/ports/Pickers';
import { useService } from '../../../shared/ui/hooks/useServices';
import { showFailure } from '../../../shared/ui/kit';

export function usePickList(onPicked: (file: OutsideFile) => void): () => void {
  const pickers = useService(PICKERS);
  return () => {
    pickers
      .pickFiles('priceList')
      .then(([file]) => file && onPicked(file), showFailure);
  };
}
