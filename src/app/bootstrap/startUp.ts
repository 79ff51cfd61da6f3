import 'reflect-metadata/lite';
import { container } from 'tsyringe';
import { tidyFiles } from '../../features/backup';
import { Desk, DESK } from '../../shared/application/Desk';
import { SAVE_QUEUE, SaveQueue } from '../../shared/application/SaveQueue';
import {
  SETTINGS_BOOK,
  SettingsBook,
} from '../../shared/application/SettingsBook';
import type { Recipe, Services, Token } from '../../shared/application/token';
import { TRADE_LIST, TradeList } from '../../shared/application/TradeList';
import { firstSettings } from '../../shared/domain/entities';
import { PORT_TOKENS, type AppPorts } from './AppPorts';

/** Builds the app's services on the ports that the entry handed in, and loads what every screen needs. */
export async function startUp(ports: AppPorts): Promise<Services> {
  const scope = container.createChildContainer();
  const provide = <T>(token: Token<T>, value: T) =>
    scope.register<T>(token, { useValue: value });
  const services: Services = {
    get<T>(wanted: Token<T> | Recipe<T>): T {
      if (typeof wanted === 'symbol') {
        return scope.resolve<T>(wanted);
      }
      if (!scope.isRegistered(wanted.token)) {
        provide(wanted.token, wanted.build(services));
      }
      return scope.resolve<T>(wanted.token);
    },
  };

  for (const [name, token] of Object.entries(PORT_TOKENS)) {
    provide<unknown>(token, ports[name as keyof AppPorts]);
  }
  const saves = new SaveQueue(ports.records);
  const trades = new TradeList(saves);
  const settings = new SettingsBook(saves, firstSettings(ports.region));
  provide(SAVE_QUEUE, saves);
  provide(TRADE_LIST, trades);
  provide(SETTINGS_BOOK, settings);
  provide(DESK, new Desk(saves, trades));

  // Tidying must see the database before a first start has put the built-in trades in it.
  await Promise.all([tidyFiles(services), settings.load(), trades.load()]);
  return services;
}
