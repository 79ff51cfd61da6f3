export { ARCHIVER, type Archiver } from './application/Archiver';
