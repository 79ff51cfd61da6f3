import { useQuery } from '@tanstack/react-query';
import { FILE_STORE } from '../../../shared/application/ports/FileStore';
import { SETTINGS_BOOK } from '../../../shared/application/SettingsBook';
import { timestamp } from '../../../shared/domain/entities';
import { CACHED } from '../../../shared/ui/cached';
import {
  useNotation,
  useServices,
  useSettings,
} from '../../../shared/ui/hooks/useServices';
import { sizeInWords } from '../domain/sizeInWords';
import { useFileWork } from './useFileWork';

export function useBackup() {
  const services = useServices();
  const notation = useNotation();
  const { lastBackupAt } = useSettings();
  const { handOver, dialogs } = useFileWork();
  const space = useQuery({
    queryKey: CACHED.space,
    queryFn: () => services.get(FILE_STORE).space(),
  });

  return {
    spaceUsed: space.data
      ? sizeInWords(space.data.used)
      : space.isError
        ? 'Unknown'
        : '…',
    lastBackup: lastBackupAt ? notation.date(new Date(lastBackupAt)) : 'Never',
    async backUp() {
      if (
        await handOver(
          'Backing up',
          ({ packEverything }, watch) => packEverything(services, watch),
          'Backup made. Keep it somewhere other than this device.',
        )
      ) {
        services.get(SETTINGS_BOOK).change({ lastBackupAt: timestamp() });
      }
    },
    dialogs,
  };
}
