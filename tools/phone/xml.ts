import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom';
import { textOf } from './workshop';

/** Throws unless the file is well formed. */
export const xmlOf = (path: string) =>
  new DOMParser({ onError: onWarningStopParsing }).parseFromString(
    textOf(path),
    'text/xml',
  );

export const elementsOf = (path: string, tag: string) =>
  Array.from(xmlOf(path).getElementsByTagName(tag));
