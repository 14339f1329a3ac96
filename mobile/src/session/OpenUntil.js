import { DAY, MINUTE } from '@inro/rules/limits.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../components/Icon.js';
import { Text } from '../components/Text.js';
import { useFormat } from '../i18n/useFormat.js';
import { useClosing } from './useClosing.js';

const MINUTES_A_DAY = DAY / MINUTE;

/** For the hero card. A closing time more than six days off is no news. */
export function OpenUntil() {
  const { t } = useTranslation();
  const format = useFormat();
  const { at, minutes } = useClosing();
  if (minutes > 6 * MINUTES_A_DAY) return null;
  const key = minutes < MINUTES_A_DAY ? 'policy.openUntil' : 'policy.openUntilDay';
  return (
    <View style={styles.line}>
      <Icon name="clock-outline" size={16} tone="onFill" />
      <Text variant="caption" tone="onFill">
        {t(key, { day: format.weekday(at), time: format.time(at) })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ line: { flexDirection: 'row', alignItems: 'center', gap: 6 } });
