import { useEffect, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { forgetPictures } from '../components/Picture.js';
import { makeStyles } from '../theme/index.js';
import { useDevice, useRuntime, useSession } from './context.js';
import { supervise } from './supervise.js';
import { useClipboardGuard } from './useClipboardGuard.js';

/** What the app switcher shows, and what hides the last screen until the checks on return have run. */
function Cover() {
  const styles = useStyles();
  const { appState } = useDevice();
  const state = useSyncExternalStore(appState.subscribe, appState.current);
  if (state !== 'inactive' && state !== 'background') return null;
  return (
    <Portal>
      <View testID="cover" style={[StyleSheet.absoluteFill, styles.cover]} />
    </Portal>
  );
}

/** The walls around every screen. */
export function Container({ children }) {
  const runtime = useRuntime();
  const workspace = useSession((state) => state.workspace);
  useEffect(() => void runtime.device.guardScreen(), [runtime]);
  useEffect(() => supervise(runtime), [runtime]);
  useEffect(() => workspace?.onWipe(forgetPictures), [workspace]);
  useClipboardGuard();
  return (
    <>
      {children}
      {workspace && <Cover />}
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({ cover: { backgroundColor: colors.page } }));
