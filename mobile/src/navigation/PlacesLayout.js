import { Tabs } from 'expo-router/js-tabs';
import { FloatingBarContext } from '../components/Screen.js';
import { size, space } from '../theme/tokens.js';
import { offeredOnly } from './OfferedOnly.js';
import { TabBar } from './TabBar.js';

export function PlacesLayout() {
  return (
    <FloatingBarContext value={size.tabBar + space.gutter}>
      <Tabs
        screenLayout={offeredOnly}
        backBehavior="history"
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} />}
      >
        <Tabs.Screen name="index" />
      </Tabs>
    </FloatingBarContext>
  );
}
