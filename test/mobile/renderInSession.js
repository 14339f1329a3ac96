import { render } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppLanguage } from '../../mobile/src/i18n/AppLanguage.js';
import { RuntimeProvider } from '../../mobile/src/session/context.js';
import { runtimeOf } from '../../mobile/src/session/runtime.js';
import { createTestDevice } from './testDevice.js';

const SCREEN = { frame: { x: 0, y: 0, width: 390, height: 844 }, insets: { top: 24, bottom: 16, left: 0, right: 0 } };

/** Renders part of the app as Android does, with the session in a given `state`. */
export function renderInSession(element, { state, device = createTestDevice() } = {}) {
  const runtime = runtimeOf(device);
  runtime.session.store.setState({ ...state });
  render(
    <RuntimeProvider device={device}>
      <SafeAreaProvider initialMetrics={SCREEN}>
        <AppLanguage>{element}</AppLanguage>
      </SafeAreaProvider>
    </RuntimeProvider>,
  );
  return runtime;
}
