import Archive from 'lucide-react-native/icons/archive';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import PencilRuler from 'lucide-react-native/icons/pencil-ruler';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import Signature from 'lucide-react-native/icons/signature';
import Table from 'lucide-react-native/icons/table';
import { useEffect } from 'react';
import { useJob } from '../../../shared/ui/hooks/useJob';
import { useService } from '../../../shared/ui/hooks/useServices';
import { Menu, type MenuEntry } from '../../../shared/ui/kit';
import { useRoutes } from '../../../shared/ui/routes';
import { useProjectFile } from '../../backup';
import { EXPORTS } from '../application/exportKinds';
import { PRINTER } from '../application/Printer';
import type { Exporting } from '../hooks/useExport';

interface Props {
  isOpen: boolean;
  exporting: Exporting;
  onClose(): void;
}

/** It stays mounted while closed, for the dialogs of a project file that it started. */
export function ExportMenu({ isOpen, exporting: { start }, onClose }: Props) {
  const routes = useRoutes();
  const projectFile = useProjectFile();
  const { projectId, hasSheets } = useJob(job => ({
    projectId: job.project.id,
    hasSheets: job.sheets.length > 0,
  }));
  const printer = useService(PRINTER);
  useEffect(() => {
    if (isOpen) {
      printer.warmUp?.();
    }
  }, [isOpen, printer]);
  const entries: MenuEntry[] = [
    {
      title: 'Client proposal PDF',
      detail: 'Your letterhead and prices, no costs',
      icon: Signature,
      onPress: () => routes.navigate('Proposal', { projectId }),
    },
    {
      title: 'Bid report PDF',
      detail: 'Your own copy, with costs and markups',
      icon: FileText,
      onPress: () => start(EXPORTS.bidReport),
    },
    {
      title: 'Marked-up plan PDF',
      detail: hasSheets
        ? 'The drawings with your takeoff'
        : 'This project has no sheets',
      disabled: !hasSheets,
      icon: PencilRuler,
      onPress: () => start(EXPORTS.markedUpPlan),
    },
    {
      title: 'CSV',
      detail: 'A row for each item, for other tools',
      icon: Table,
      onPress: () => start(EXPORTS.csv),
    },
    {
      title: 'Excel workbook',
      detail: 'The whole bid, with live formulas',
      icon: FileSpreadsheet,
      onPress: () => start(EXPORTS.workbook),
    },
    {
      title: 'Buy list PDF',
      detail: 'What to order, with no prices',
      icon: ShoppingCart,
      onPress: () => start(EXPORTS.buyList),
    },
    {
      title: 'Buy list spreadsheet',
      detail: "The same, for a supplier's system",
      icon: ShoppingCart,
      onPress: () => start(EXPORTS.buyListCsv),
    },
    {
      title: 'Project file',
      detail: 'A backup, or a copy for another device',
      icon: Archive,
      onPress: () => projectFile.save(projectId),
    },
  ];
  return (
    <>
      {isOpen && (
        <Menu title="Choose an export" entries={entries} onClose={onClose} />
      )}
      {projectFile.dialogs}
    </>
  );
}
