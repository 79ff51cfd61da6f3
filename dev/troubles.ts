import { create } from 'zustand';
import type { AppPorts } from '../src/app/bootstrap/AppPorts';
import { StorageFullError } from '../src/shared/domain/errors';

export const useTroubles = create(() => ({
  isDiskFull: false,
  arePhotosDenied: false,
}));

/** The same port, whose named methods fail while the disk is switched to full. */
function needingRoom<Port extends object>(
  port: Port,
  ...writers: (keyof Port)[]
): Port {
  return new Proxy(port, {
    get(_, name) {
      const member = port[name as keyof Port];
      if (
        useTroubles.getState().isDiskFull &&
        writers.includes(name as keyof Port)
      ) {
        return () => Promise.reject(new StorageFullError());
      }
      return typeof member === 'function' ? member.bind(port) : member;
    },
  });
}

/** The real adapters behind stand-ins for a full disk and for a phone's photo library. */
export function withTroubles(ports: AppPorts): AppPorts {
  const adding = needingRoom(ports.records, 'put', 'batch');
  return {
    ...ports,
    records: {
      ...ports.records,
      put: (collection, record) => adding.put(collection, record),
      batch: writes =>
        (writes.some(write => write.record) ? adding : ports.records).batch(
          writes,
        ),
    },
    files: needingRoom(ports.files, 'keep', 'write', 'writeText', 'copy'),
    printer: needingRoom(ports.printer, 'print'),
    archiver: needingRoom(ports.archiver, 'pack', 'unpack'),
    pickers: {
      ...ports.pickers,
      photoLibrary: {
        pick: async () =>
          useTroubles.getState().arePhotosDenied
            ? 'denied'
            : ports.pickers.pickFiles('image'),
      },
    },
  };
}
