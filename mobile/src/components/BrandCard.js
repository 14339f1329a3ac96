import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { HeroCard } from './Card.js';
import { Mark } from './Mark.js';
import { Text } from './Text.js';

export function BrandCard({ style }) {
  const { t } = useTranslation();
  return (
    <HeroCard style={[styles.card, style]}>
      <Mark />
      <Text role="heading" variant="display" tone="onFill" style={styles.name}>
        {t('common.appName')}
      </Text>
      <Text tone="onFill">{t('auth.promise')}</Text>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 22, paddingVertical: 26 },
  name: { marginTop: 14, marginBottom: 2 },
});
