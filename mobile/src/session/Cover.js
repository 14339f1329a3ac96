import { useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { makeStyles } from '../theme/index.js';
import { useDevice } from './context.js';

/** What the app switcher shows on iOS. A modal lies above the app's own cover, so it needs one of its own. */
export function Cover() {
  const styles = useStyles();
  const { appState } = useDevice();
  const state = useSyncExternalStore(appState.subscribe, appState.current);
  if (state !== 'inactive' && state !== 'background') return null;
  return <View testID="cover" style={[StyleSheet.absoluteFill, styles.cover]} />;
}

const useStyles = makeStyles(({ colors }) => ({ cover: { backgroundColor: colors.page } }));
