import { limits } from '@inro/rules/limits.js';
import { createStore } from 'zustand';

/** The tab's parent, grandparent and so on, nearest first. */
export function ancestorsOf(tabs, tab) {
  const parent = tabs.find(({ id }) => id === tab.parentId);
  return parent ? [parent, ...ancestorsOf(tabs, parent)] : [];
}

/** The tabs below `parentId`, each followed by its own, with their `depth`. */
export const treeOf = (tabs, parentId = null, depth = 0) =>
  tabs
    .filter((tab) => tab.parentId === parentId)
    .flatMap((tab) => [{ ...tab, depth }, ...treeOf(tabs, tab.id, depth + 1)]);

const BLANK_TAB = {
  parentId: null,
  /** The address as people know it, never the gateway's. */
  address: null,
  /** `{address}` to sign on to and load. A new object loads again. */
  wanted: null,
  /** Names the waiting window that a pop-up's web view takes over. */
  windowKey: null,
  title: '',
  progress: 0,
  hasPage: false,
  canGoBack: false,
  canGoForward: false,
  /** `{reason, address}`, shown over the page. */
  failure: null,
};

/** The open tabs. With no `activeId`, the start page shows. */
export function createTabs() {
  let lastId = 0;
  return createStore((set, get) => {
    function add(fields) {
      if (get().tabs.length >= limits.browserTabs) return 'tooManyTabs';
      lastId += 1;
      set(({ tabs }) => ({ tabs: [...tabs, { ...BLANK_TAB, ...fields, id: lastId }], activeId: lastId }));
      return null;
    }
    const update = (id, fields) =>
      set(({ tabs }) => ({ tabs: tabs.map((tab) => (tab.id === id ? { ...tab, ...fields } : tab)) }));

    return {
      tabs: [],
      activeId: null,
      /** `{tabId, follow}`: how Back returns from that tab to the screen that opened it. */
      wayBack: null,
      update,
      select: (activeId) => set({ activeId }),
      /** This and `openPopUp` give the name of the limit that stood in the way, or null. */
      open: (address, fields) => add({ address, wanted: { address }, ...fields }),
      openPopUp: (parentId, fields) =>
        ancestorsOf(get().tabs, { parentId }).length > limits.popUpDepth
          ? 'popUpsTooDeep'
          : add({ parentId, progress: 1, ...fields }),
      load: (id, address) => update(id, { wanted: { address }, failure: null }),
      close: (id) =>
        set(({ tabs, activeId }) => {
          const closed = [id, ...treeOf(tabs, id).map((tab) => tab.id)];
          const parentId = tabs.find((tab) => tab.id === id)?.parentId ?? null;
          return {
            tabs: tabs.filter((tab) => !closed.includes(tab.id)),
            activeId: closed.includes(activeId) ? parentId : activeId,
          };
        }),
      closeAll: () => set({ tabs: [], activeId: null }),
    };
  });
}
