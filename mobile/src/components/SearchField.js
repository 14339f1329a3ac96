import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '../theme/index.js';
import { Icon } from './Icon.js';
import { IconButton } from './IconButton.js';
import { Input } from './Input.js';

const TYPING_PAUSE_MS = 200;

/** `field` goes to a SearchField; `q` is its trimmed text once typing pauses. */
export function useSearch() {
  const [value, onChangeText] = useState('');
  const [q, setQ] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setQ(value.trim()), value ? TYPING_PAUSE_MS : 0);
    return () => clearTimeout(timer);
  }, [value]);
  return { q, field: { value, onChangeText } };
}

export function SearchField({ placeholder, value, onChangeText, style, ...props }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.frame, style]}>
      <Icon name="magnify" tone="secondary" />
      <Input
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        value={value}
        onChangeText={onChangeText}
        maxLength={200}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        style={styles.input}
        {...props}
      />
      {value !== '' && (
        <IconButton icon="close" tone="secondary" label={t('common.clearSearch')} onPress={() => onChangeText('')} />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: space.gutter,
    marginBottom: 6,
    paddingLeft: 12,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  input: { flex: 1, minHeight: size.control - 2, paddingHorizontal: 8 },
}));
