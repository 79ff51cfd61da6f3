import type { SaveQueue } from '../../../shared/application/SaveQueue';
import type {
  Project,
  RecentFile,
  Sheet,
} from '../../../shared/domain/entities';

/** Where Continue leads. With no `place`, that is the Sheets tab. */
export interface LastWork {
  readonly project: Project;
  readonly place: RecentFile['place'] | null;
  readonly sheet: Sheet | null;
}

interface RecentWork {
  /** Last edited first. */
  readonly projects: readonly Project[];
  readonly last: LastWork | null;
}

export async function readRecentWork(saves: SaveQueue): Promise<RecentWork> {
  const projects = (await saves.list('projects')).sort((a, b) =>
    a.updatedAt + a.id < b.updatedAt + b.id ? 1 : -1,
  );
  if (projects.length === 0) {
    return { projects, last: null };
  }
  const recent = await saves.get('recents', projects[0].id);
  const sheet = recent?.sheetId
    ? await saves.get('sheets', recent.sheetId)
    : null;
  const place =
    recent && (recent.place !== 'sheet' || sheet) ? recent.place : null;
  return { projects, last: { project: projects[0], place, sheet } };
}
