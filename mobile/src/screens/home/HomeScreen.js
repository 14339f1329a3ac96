import { useTranslation } from 'react-i18next';
import { CompanyApps } from '../../browser/CompanyApps.js';
import { Avatar } from '../../components/Avatar.js';
import { Header } from '../../components/Header.js';
import { Screen, ScrollBody } from '../../components/Screen.js';
import { useSession, useUser } from '../../session/context.js';
import { useNow } from '../../session/useNow.js';
import { PlaceTiles } from './PlaceTiles.js';
import { TodayCard } from './TodayCard.js';

function partOfDay(hour) {
  if (hour >= 4 && hour < 12) return 'morning';
  return hour >= 12 && hour < 18 ? 'afternoon' : 'evening';
}

export function HomeScreen() {
  const { t } = useTranslation();
  const { displayName } = useUser();
  const tenant = useSession((state) => state.tenant);
  const greeting = t(`home.greeting.${partOfDay(new Date(useNow()).getHours())}`, { name: displayName.split(/\s/)[0] });
  return (
    <Screen
      header={
        <Header large leading={<Avatar name={displayName} size={42} />} title={greeting} subtitle={tenant.name} />
      }
    >
      <ScrollBody>
        <TodayCard />
        <PlaceTiles />
        <CompanyApps />
      </ScrollBody>
    </Screen>
  );
}
