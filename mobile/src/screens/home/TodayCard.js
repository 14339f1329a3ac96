import { StyleSheet, View } from 'react-native';
import { NextEvent } from '../../calendar/NextEvent.js';
import { HeroCard } from '../../components/Card.js';
import { Text } from '../../components/Text.js';
import { useFormat } from '../../i18n/useFormat.js';
import { OpenUntil } from '../../session/OpenUntil.js';
import { useNow } from '../../session/useNow.js';

export function TodayCard() {
  const today = useFormat().longDate(useNow());
  return (
    <HeroCard style={styles.card}>
      <View style={styles.top}>
        <Text variant="caption" tone="onFill">
          {today}
        </Text>
        <OpenUntil />
      </View>
      <NextEvent />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  top: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 12 },
});
