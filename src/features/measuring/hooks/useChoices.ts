import { createContext, useContext } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type {
  Kind,
  LineItem,
  Measurement,
} from '../../../shared/domain/entities';
import type { ScaleOffer } from '../../reading';
import { NO_SELECTION, type Selection } from '../domain/selecting';
import type { Tool, ToolInHand } from '../domain/ToolInHand';

/** What the user has picked in the viewer. It lasts from sheet to sheet, and none of it changes the bid. */
interface Choices extends ToolInHand {
  readonly hiddenItemIds: ReadonlySet<string>;
  readonly selection: Selection;
  readonly clipboard: readonly Measurement[];
  /** Of the several scales that a sheet offers. */
  readonly scaleOffer: ScaleOffer | null;
  takeTool(tool: Tool): void;
  /** Makes it the active item, and shows it if it was hidden. */
  activate(item: Pick<LineItem, 'id' | 'kind'>): void;
  /** Also takes up its tool. */
  measureFor(item: LineItem): void;
  set(choices: Partial<Choices>): void;
}

export const newChoices = (kind: Kind) =>
  createStore<Choices>((set, get) => ({
    tool: 'select',
    mode: null,
    kind,
    itemIds: {},
    isJustMeasuring: false,
    isCuttingOut: false,
    location: null,
    hiddenItemIds: new Set(),
    selection: NO_SELECTION,
    clipboard: [],
    scaleOffer: null,
    set,
    takeTool(tool) {
      if (tool !== get().tool) {
        set({
          tool,
          mode: null,
          isCuttingOut: false,
          selection: NO_SELECTION,
          kind: tool === 'select' || tool === 'calibrate' ? get().kind : tool,
        });
      }
    },
    activate(item) {
      const { itemIds, hiddenItemIds: hidden } = get();
      set({
        kind: item.kind,
        itemIds: { ...itemIds, [item.kind]: item.id },
        hiddenItemIds: hidden.has(item.id)
          ? new Set([...hidden].filter(id => id !== item.id))
          : hidden,
      });
    },
    measureFor(item) {
      get().takeTool(item.kind);
      get().activate(item);
      set({ isJustMeasuring: false });
    },
  }));

export const ChoicesContext = createContext<StoreApi<Choices> | null>(null);

export function useChoicesStore(): StoreApi<Choices> {
  const store = useContext(ChoicesContext);
  if (!store) {
    throw new Error('Choices are provided by the viewer.');
  }
  return store;
}

export const useChoices = <T>(select: (choices: Choices) => T): T =>
  useStore(useChoicesStore(), useShallow(select));
