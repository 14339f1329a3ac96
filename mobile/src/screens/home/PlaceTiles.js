import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge.js';
import { Card } from '../../components/Card.js';
import { IconSquare } from '../../components/Icon.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { usePlaces } from '../../navigation/places.js';

export function PlaceTiles() {
  return (
    <Card>
      <View style={styles.grid}>
        {usePlaces().map((place) => (
          <Touchable
            key={place.name}
            label={place.label}
            onPress={() => router.navigate(place.href)}
            style={styles.tile}
          >
            <IconSquare icon={place.icon} tint={place.tint} size={54} />
            <Text variant="caption" centered style={styles.title}>
              {place.title}
            </Text>
            <Badge count={place.unread} style={styles.badge} />
          </Touchable>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: 4, paddingVertical: 8 },
  tile: { width: '25%', alignItems: 'center', gap: 5, paddingVertical: 8 },
  badge: { position: 'absolute', top: 2, right: '50%', marginRight: -34 },
  title: { fontWeight: '500' },
});
