import { Manrope_800ExtraBold } from '@expo-google-fonts/manrope/800ExtraBold';
import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { iconFont } from '../components/Icon.js';
import { AppLanguage } from '../i18n/AppLanguage.js';
import { Container } from '../session/Container.js';
import { useRuntime, useSession } from '../session/context.js';
import { AppTheme } from '../theme/AppTheme.js';
import { HEADING_FONT } from '../theme/tokens.js';
import { useIncomingLinks } from './appLinks.js';
import { Starting } from './Starting.js';

function Routes() {
  const status = useSession((state) => state.status);
  const [fontsLoaded, fontError] = useFonts({ [HEADING_FONT]: Manrope_800ExtraBold, ...iconFont });
  if (status === 'starting' || !(fontsLoaded || fontError)) return <Starting />;
  return (
    <Stack screenOptions={{ headerShown: false, animation: 'none' }}>
      <Stack.Protected guard={status === 'active'}>
        <Stack.Screen name="(signed-in)" />
      </Stack.Protected>
      <Stack.Protected guard={status === 'held'}>
        <Stack.Screen name="blocked" />
      </Stack.Protected>
      <Stack.Protected guard={status === 'signedOut'}>
        <Stack.Screen name="(signed-out)" />
      </Stack.Protected>
    </Stack>
  );
}

export function RootLayout() {
  const { session } = useRuntime();
  useIncomingLinks();
  useEffect(() => void session.start(), [session]);
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <AppLanguage>
          <AppTheme>
            <Container>
              <Routes />
            </Container>
          </AppTheme>
        </AppLanguage>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
