import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStore, useStore } from 'zustand';
import { useLocalPrefs, useWorkspace } from '../../session/context.js';
import { oncePer } from '../../session/oncePer.js';
import { size, space } from '../../theme/tokens.js';
import { goToPlace, useHome, usePlaces } from '../places.js';
import { arrange } from './layout.js';

// From the bottom of the safe area to the middle of the edge handle, which is clear of the arcs.
const HANDLE_RISE = 350;

const CLOSED = { openedFrom: null, pointedName: null };

const menuOf = oncePer(() =>
  createStore((set) => ({
    ...CLOSED,
    open: (openedFrom) => set({ openedFrom }),
    point: (target) => set({ pointedName: target?.name }),
    close: () => set(CLOSED),
    choose(target) {
      set(CLOSED);
      if (target) goToPlace(target.href);
    },
  })),
);

export const useMenu = (select) => useStore(menuOf(useWorkspace()), select);
export const useMenuActions = () => menuOf(useWorkspace()).getInitialState();

/** Where on the screen the `targets` are, and the `start` of a slide, for a menu opened from the `bar` or the `edge`. */
export function useMenuLayout(from) {
  const { width, height } = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const mode = useLocalPrefs((prefs) => prefs.gestureMode);
  const home = useHome();
  const floor = height - insets.bottom;
  const origin = { x: width / 2, y: floor - space.gutter - size.tabBar / 2 };
  const targets = arrange(usePlaces(), mode, origin);
  if (from === 'bar') return { targets, start: origin };
  return {
    // Without the bar there is no Home tab, so Home sits where the bar's button would be.
    targets: [{ ...home, size: size.row, x: origin.x, y: origin.y - 24 }, ...targets],
    start: { x: width - insets.right - size.touch / 2 - space.gutter, y: Math.max(floor - HANDLE_RISE, floor / 3) },
  };
}
