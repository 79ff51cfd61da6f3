import type { Pickers, Wanted } from '../../../application/ports/Pickers';
import { asOutsideFile } from '../../files/browser/privateFiles';

const ACCEPTED: Record<Wanted, string> = {
  plans: 'application/pdf,image/*',
  plan: 'application/pdf,image/*',
  image: 'image/*',
  priceList: '.csv,.tsv,.txt,.xlsx,.xlsm',
  projectFile: '.tallyrod,.zip',
};

export const browserPickers: Pickers = {
  photoLibrary: null,
  pickFiles: wanted =>
    new Promise(resolve => {
      const input = document.createElement('input');
      input.type = 'file';
      input.hidden = true;
      input.accept = ACCEPTED[wanted];
      input.multiple = wanted === 'plans';
      const finish = () => {
        resolve([...(input.files ?? [])].map(asOutsideFile));
        input.remove();
      };
      input.addEventListener('change', finish);
      input.addEventListener('cancel', finish);
      document.body.append(input);
      input.click();
    }),
};
