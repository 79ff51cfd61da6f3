import { createContext, useContext } from 'react';
import { useSyncExternalStoreWithSelector } from 'use-sync-external-store/with-selector';
import { shallow } from 'zustand/shallow';
import { NOTATION } from '../../application/notation';
import { SAVE_QUEUE } from '../../application/SaveQueue';
import { SETTINGS_BOOK } from '../../application/SettingsBook';
import type { Recipe, Services, Token } from '../../application/token';
import { TRADE_LIST } from '../../application/TradeList';
import type { Watched } from '../../application/Watched';
import { GENERAL_TRADE } from '../../domain/entities';

export const ServicesContext = createContext<Services | null>(null);

/** False in a screen that another covers: it stops following edits, and catches up when it is back. */
export const InViewContext = createContext(true);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) {
    throw new Error('Services are provided by App.');
  }
  return services;
}

export const useService = <T>(wanted: Token<T> | Recipe<T>): T =>
  useServices().get(wanted);

const never = () => () => {};

/** Renders again only when what `select` gives has changed, one level deep. */
export function useWatched<S extends Watched, T>(
  source: S,
  select: (source: S) => T,
): T {
  const subscribe = useContext(InViewContext) ? source.subscribe : never;
  return useSyncExternalStoreWithSelector(
    subscribe,
    source.version,
    null,
    () => select(source),
    shallow,
  );
}

export const useNotation = () => useService(NOTATION);

export const useSettings = () =>
  useWatched(useService(SETTINGS_BOOK), book => book.current);

export const useTrades = () =>
  useWatched(useService(TRADE_LIST), trades => trades.all);

export const useTradeOptions = () =>
  useTrades().map(({ id, name, color }) => ({
    value: id,
    label: name,
    colour: color,
  }));

export const useTrade = (tradeId: string) =>
  useWatched(
    useService(TRADE_LIST),
    trades => trades.all.find(({ id }) => id === tradeId) ?? GENERAL_TRADE,
  );

export const useSaveState = () =>
  useWatched(useService(SAVE_QUEUE), saves => saves.state);
