import { StyleSheet, View } from 'react-native';
import { usePageEvents } from '../../browser/usePageEvents.js';
import { useSignOn } from '../../browser/useSignOn.js';
import { useDevice, usePolicy } from '../../session/context.js';

/** One tab's web view. It stays mounted while hidden, so that its page and its link to other windows live on. */
export function PageView({ ref, tab, sites, hidden }) {
  const { WebView } = useDevice().browser;
  const { copyPasteAllowed } = usePolicy();
  const source = useSignOn(tab);
  const events = usePageEvents(tab.id, sites, source);
  return (
    <View collapsable={false} aria-hidden={hidden} style={[StyleSheet.absoluteFill, hidden && styles.hidden]}>
      {source && <WebView ref={ref} source={source} canCopy={copyPasteAllowed} {...events} />}
    </View>
  );
}

// `display: none` would destroy the native view.
const styles = StyleSheet.create({ hidden: { opacity: 0, pointerEvents: 'none', zIndex: -1 } });
