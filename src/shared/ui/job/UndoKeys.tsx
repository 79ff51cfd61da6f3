import { useDesk } from '../hooks/useJob';
import { useKeys } from '../hooks/useKeys';

/** Ctrl or Cmd with Z undoes; with Shift and Z, or with Y, it redoes. */
export function UndoKeys() {
  const desk = useDesk();
  useKeys(({ key, command, shift }) => {
    if (!command || (key !== 'z' && key !== 'y')) {
      return false;
    }
    if (key === 'y' || shift) {
      desk.redo();
    } else {
      desk.undo();
    }
    return true;
  });
  return null;
}
