import Table from 'lucide-react-native/icons/table';
import { Menu } from '../../../shared/ui/kit';
import { EXPORTS } from '../application/exportKinds';
import type { Exporting } from '../hooks/useExport';

interface Props {
  isOpen: boolean;
  exporting: Exporting;
  onClose(): void;
}

export function ExportMenu({ isOpen, exporting: { start }, onClose }: Props) {
  return (
    isOpen && (
      <Menu
        title="Choose an export"
        onClose={onClose}
        entries={[
          {
            title: 'CSV',
            detail: 'One row an item, for estimating tools',
            icon: Table,
            onPress: () => start(EXPORTS.csv),
          },
        ]}
      />
    )
  );
}
