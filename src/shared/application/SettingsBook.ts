import { SETTINGS_ID, type Settings } from '../domain/entities';
import { toPut } from './ports/RecordStore';
import type { SaveQueue } from './SaveQueue';
import { token } from './token';
import { Watched } from './Watched';

/** The settings, at hand without waiting: a tap on the plan can make an item that needs the default waste. */
export class SettingsBook extends Watched {
  constructor(
    private readonly saves: SaveQueue,
    private settings: Settings,
  ) {
    super();
  }

  async load(): Promise<void> {
    this.settings =
      (await this.saves.get('settings', SETTINGS_ID)) ?? this.settings;
    this.announce();
  }

  get current(): Settings {
    return this.settings;
  }

  change(fields: Partial<Settings>): void {
    this.settings = { ...this.settings, ...fields };
    this.saves.save([toPut('settings', this.settings)]);
    this.announce();
  }
}

export const SETTINGS_BOOK = token<SettingsBook>('SettingsBook');
