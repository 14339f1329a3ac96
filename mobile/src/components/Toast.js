import { useFocusEffect } from 'expo-router';
import { useEffect } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStore, useStore } from 'zustand';
import { useWorkspace } from '../session/context.js';
import { oncePer } from '../session/oncePer.js';
import { makeStyles } from '../theme/index.js';
import { Banner } from './Banner.js';

const SHOWN_MS = 6000;

const toastsOf = oncePer(() =>
  createStore((set) => ({
    toast: null,
    bars: 0,
    show: (toast) => set({ toast }),
    addBar() {
      set(({ bars }) => ({ bars: bars + 1 }));
      return () => set(({ bars }) => ({ bars: bars - 1 }));
    },
  })),
);

/** Gives `show({message, icon?, action?: {label, onPress}})`. */
export const useToast = () => toastsOf(useWorkspace()).getState().show;

/** For a bar of controls along the bottom of a screen: while it shows, toasts stay above it. */
export const useToastsAbove = () => useFocusEffect(toastsOf(useWorkspace()).getState().addBar);

export function ToastHost() {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const { toast, bars, show } = useStore(toastsOf(useWorkspace()));
  useEffect(() => {
    const timer = toast && setTimeout(() => show(null), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast, show]);
  if (!toast) return null;

  function act() {
    show(null);
    toast.action.onPress();
  }
  return (
    <View style={[styles.host, bars > 0 && styles.aboveBar, { marginBottom: bottom }]}>
      <KeyboardStickyView>
        <Banner
          {...toast}
          kind="toast"
          action={toast.action && { label: toast.action.label, onPress: act }}
          style={styles.toast}
        />
      </KeyboardStickyView>
    </View>
  );
}

const useStyles = makeStyles(({ size, space }) => ({
  host: { position: 'absolute', left: space.gutter, right: space.gutter, bottom: space.gutter },
  aboveBar: { bottom: size.tabBar + 2 * space.gutter },
  toast: { minHeight: size.control },
}));
