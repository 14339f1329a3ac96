import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '../theme/index.js';
import { IconButton } from './IconButton.js';
import { Text } from './Text.js';

export const goBack = () => (router.canGoBack() ? router.back() : router.replace('/'));

/** `large` is for the screens of the tab bar, which have no way back. Children are the actions. */
export function Header({ title, subtitle, large, leading, onBack = goBack, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.header, large && styles.large]}>
      {!large && <IconButton icon="arrow-left" label={t('common.back')} onPress={onBack} />}
      {leading}
      <View style={[styles.words, (leading || !large) && styles.afterControl]}>
        <Text role="heading" variant={large && !leading ? 'title' : 'section'} numberOfLines={1}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="meta" tone="secondary" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  header: { flexDirection: 'row', alignItems: 'center', minHeight: 58, paddingHorizontal: 5 },
  large: { paddingLeft: space.sheet },
  words: { flex: 1 },
  afterControl: { marginLeft: 8 },
}));
