import FileText from 'lucide-react-native/icons/file-text';
import PencilRuler from 'lucide-react-native/icons/pencil-ruler';
import Table from 'lucide-react-native/icons/table';
import { useJob } from '../../../shared/ui/hooks/useJob';
import { Menu } from '../../../shared/ui/kit';
import { EXPORTS } from '../application/exportKinds';
import type { Exporting } from '../hooks/useExport';

interface Props {
  isOpen: boolean;
  exporting: Exporting;
  onClose(): void;
}

export function ExportMenu({ isOpen, exporting: { start }, onClose }: Props) {
  const hasSheets = useJob(job => job.sheets.length > 0);
  return (
    isOpen && (
      <Menu
        title="Choose an export"
        onClose={onClose}
        entries={[
          {
            title: 'Bid report PDF',
            detail: 'Your own copy, with costs, markups and warnings',
            icon: FileText,
            onPress: () => start(EXPORTS.bidReport),
          },
          {
            title: 'Marked-up plan PDF',
            detail: hasSheets
              ? 'The drawings with your takeoff, and no prices'
              : 'Needs a plan: this project has no sheets',
            disabled: !hasSheets,
            icon: PencilRuler,
            onPress: () => start(EXPORTS.markedUpPlan),
          },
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
