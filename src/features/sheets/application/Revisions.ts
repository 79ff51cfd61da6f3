import { DESK } from '../../../shared/application/Desk';
import { PLAN_SHELF } from '../../../shared/application/PlanShelf';
import {
  FILE_STORE,
  type OutsideFile,
} from '../../../shared/application/ports/FileStore';
import { recipe, type Services } from '../../../shared/application/token';
import type { Drawing, Sheet } from '../../../shared/domain/entities';
import { stopIfCancelled } from '../../../shared/domain/errors';
import { BACKGROUND_WORK } from '../../reading';
import type { Addendum } from '../domain/addenda';
import { sheetNumberIn } from '../domain/sheetNames';
import { PLAN_INTAKE, type Attendant } from './PlanIntake';
import { drawingOf, restorePlan, type Replacement } from './replaceDrawing';

/** A revised file, waiting for the user to line it up and agree. */
export interface Proposal extends Pick<
  Replacement,
  'sheetId' | 'importedAs' | 'isLost'
> {
  readonly pages: readonly Drawing[];
  /** The index in `pages` to show first. */
  readonly likeliest: number;
}

/** Holds the proposed replacement on its way to the Revision screen. */
class Revisions {
  private proposal: Proposal | null = null;

  constructor(private readonly services: Services) {}

  proposalFor(sheetId: string): Proposal | null {
    return this.proposal?.sheetId === sheetId ? this.proposal : null;
  }

  async proposeSheet({ sheet, revised }: Addendum): Promise<void> {
    const isLost = await this.isLost(sheet);
    this.proposal = {
      sheetId: sheet.id,
      pages: [drawingOf(revised)],
      likeliest: 0,
      importedAs: revised.id,
      isLost,
    };
  }

  /** The very file that went missing needs no lining up, and is put back at once. */
  async proposeFile(
    sheet: Sheet,
    file: OutsideFile,
    attendant: Attendant,
  ): Promise<'proposed' | 'restored'> {
    const intake = this.services.get(PLAN_INTAKE);
    const desk = this.services.get(DESK);
    const isLost = await this.isLost(sheet);
    const pages = await intake.takeIn(file, sheet.projectId, attendant);
    try {
      stopIfCancelled(attendant.signal);
      const restored = isLost ? restorePlan(desk.job, sheet, pages) : [];
      if (restored.length > 0) {
        desk.edit('Replace drawing', restored);
        return 'restored';
      }
      const likeliest = await this.findPage(sheet, pages, attendant);
      this.proposal = { sheetId: sheet.id, pages, likeliest, isLost };
      return 'proposed';
    } catch (error) {
      await intake.discard([pages[0].sourceFile]);
      throw error;
    }
  }

  /** Ends a proposal. A file that was brought in for it goes too, unless it was accepted. */
  settle(proposal: Proposal, outcome: 'accepted' | 'declined'): void {
    if (this.proposal === proposal) {
      this.proposal = null;
      if (outcome === 'declined' && !proposal.importedAs) {
        this.services.get(PLAN_INTAKE).discard([proposal.pages[0].sourceFile]);
      }
    }
  }

  private async isLost({ sourceFile }: Drawing): Promise<boolean> {
    return (await this.services.get(FILE_STORE).size(sourceFile)) === null;
  }

  /** The page with the sheet's number in its title block, or else the one in the sheet's old place. */
  private async findPage(
    sheet: Sheet,
    pages: readonly Drawing[],
    attendant: Attendant,
  ): Promise<number> {
    const samePlace = pages[sheet.pageIndex] ?? pages[0];
    const number = sheetNumberIn(sheet.name);
    const candidates =
      number && pages.length > 1 ? [...new Set([samePlace, ...pages])] : [];
    for (const [tried, page] of candidates.entries()) {
      attendant.report(`Looking for ${sheet.name}`, tried / pages.length);
      const runs = await this.services
        .get(PLAN_SHELF)
        .use(page, plan => plan.readText(page.pageIndex));
      const { name } = await this.services
        .get(BACKGROUND_WORK)
        .run(
          'readSheetText',
          { runs, sheet: page },
          { signal: attendant.signal },
        );
      if (sheetNumberIn(name ?? '') === number) {
        return page.pageIndex;
      }
    }
    return samePlace.pageIndex;
  }
}

export const REVISIONS = recipe(
  'Revisions',
  services => new Revisions(services),
);
