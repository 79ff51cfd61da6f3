export { ARCHIVER } from './application/Archiver';
export { tidyFiles } from './application/tidyFiles';
export { BackupSection } from './components/BackupSection';
export { isProjectFile } from './domain/format';
export { useProjectFile } from './hooks/useProjectFile';
