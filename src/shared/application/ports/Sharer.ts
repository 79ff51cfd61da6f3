import { token } from '../token';

/** Hands a stored file to the user: the share sheet on a phone, a download on desktop. */
export interface Sharer {
  /** What the button that does it says. */
  readonly verb: 'Share' | 'Download';
  /** The file goes out under the last part of its path. A cancelled share is no error. */
  share(path: string, mimeType: string): Promise<'sent' | 'cancelled'>;
}

export const SHARER = token<Sharer>('Sharer');
