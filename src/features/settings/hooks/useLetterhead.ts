import { useMutation } from '@tanstack/react-query';
import { PICKERS } from '../../../shared/application/ports/Pickers';
import { SETTINGS_BOOK } from '../../../shared/application/SettingsBook';
import type { Company, Settings } from '../../../shared/domain/entities';
import { useServices, useSettings } from '../../../shared/ui/hooks/useServices';
import { showFailure } from '../../../shared/ui/kit';
import { pickLogo } from '../application/pickLogo';

export function useLetterhead() {
  const services = useServices();
  const book = services.get(SETTINGS_BOOK);
  const { company, paper } = useSettings();
  const change = (fields: Partial<Company>) =>
    book.change({ company: { ...book.current.company, ...fields } });
  const picking = useMutation({
    mutationFn: (from: 'files' | 'photos') => pickLogo(services, from),
    onSuccess: logo => logo && change({ logo }),
    onError: showFailure,
  });
  return {
    company,
    paper,
    change,
    chooseLogo: picking.mutate,
    hasPhotoLibrary: services.get(PICKERS).photoLibrary !== null,
    choosePaper: (size: Settings['paper']) => book.change({ paper: size }),
  };
}
