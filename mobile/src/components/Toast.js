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

const toastsOf = oncePer(() => createStore((set) => ({ toast: null, show: (toast) => set({ toast }) })));

/** Gives `show({message, icon?, action?: {label, onPress}})`. */
export const useToast = () => toastsOf(useWorkspace()).getState().show;

export function ToastHost() {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const { toast, show } = useStore(toastsOf(useWorkspace()));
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
    <View style={[styles.host, { marginBottom: bottom }]}>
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
  host: { position: 'absolute', left: space.gutter, right: space.gutter, bottom: size.tabBar + 2 * space.gutter },
  toast: { minHeight: size.control },
}));
