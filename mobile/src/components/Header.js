import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '../theme/index.js';
import { Icon } from './Icon.js';
import { IconButton } from './IconButton.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

export const goBack = () => (router.canGoBack() ? router.back() : router.replace('/'));

/**
 * `large` is for the screens of the tab bar, which have no way back. With `onTitlePress` the title opens a choice,
 * which `titleLabel` names for screen readers. Children are the actions.
 */
export function Header({ title, subtitle, large, leading, onBack = goBack, onTitlePress, titleLabel, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const Words = onTitlePress ? Touchable : View;
  const pressing = onTitlePress && {
    onPress: onTitlePress,
    label: [title, subtitle, titleLabel].filter(Boolean).join(', '),
  };
  return (
    <View style={[styles.header, large && styles.large]}>
      {!large && <IconButton icon="arrow-left" label={t('common.back')} onPress={onBack} />}
      {leading}
      <Words {...pressing} style={[styles.words, (leading || !large) && styles.afterControl]}>
        <View style={styles.titleLine}>
          <Text role="heading" variant={large && !leading ? 'title' : 'section'} numberOfLines={1} style={styles.title}>
            {title}
          </Text>
          {onTitlePress && <Icon name="menu-down" />}
        </View>
        {subtitle ? (
          <Text variant="meta" tone="secondary" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </Words>
      {children}
    </View>
  );
}

const useStyles = makeStyles(({ size, space }) => ({
  header: { flexDirection: 'row', alignItems: 'center', minHeight: size.header, paddingHorizontal: 5 },
  large: { paddingLeft: space.sheet },
  words: { flex: 1, justifyContent: 'center', minHeight: size.touch },
  afterControl: { marginLeft: 8 },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  title: { flexShrink: 1 },
}));
