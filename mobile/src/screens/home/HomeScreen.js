import { CompanyApps } from '../../browser/CompanyApps.js';
import { Screen, ScrollBody } from '../../components/Screen.js';
import { Greeting } from './Greeting.js';
import { PlaceTiles } from './PlaceTiles.js';
import { TodayCard } from './TodayCard.js';

export function HomeScreen() {
  return (
    <Screen header={<Greeting />}>
      <ScrollBody>
        <TodayCard />
        <PlaceTiles />
        <CompanyApps />
      </ScrollBody>
    </Screen>
  );
}
