import { addressesIn, isEmail } from '@inro/rules/recipients.js';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { fetchSuggestions } from '../api/directory.js';
import { useApiQuery } from '../api/hooks.js';
import { makeStyles, useTheme } from '../theme/index.js';
import { Avatar } from './Avatar.js';
import { FieldError } from './Field.js';
import { Icon } from './Icon.js';
import { Input } from './Input.js';
import { Row } from './Row.js';
import { useSearch } from './SearchField.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

const MOST_SUGGESTIONS = 5;
const FINISHED_ADDRESS = /[@＠].*[\s,;、，；]$/;

const CHIP_KINDS = {
  plain: { fill: 'selected', tone: 'accent' },
  warning: { fill: 'warningTint', tone: 'warning', icon: 'earth' },
  error: { fill: 'errorTint', tone: 'error', icon: 'alert-circle-outline' },
};

function AddressChip({ address, kind = 'plain', onRemove }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { fill, tone, icon } = CHIP_KINDS[kind];
  return (
    <Touchable label={t('common.remove', { name: address })} onPress={onRemove} style={styles.chipTarget}>
      <View style={[styles.chip, { backgroundColor: colors[fill] }]}>
        {icon && <Icon name={icon} size={16} tone={tone} />}
        <Text variant="caption" tone={tone} numberOfLines={1} ellipsizeMode="middle" style={styles.address}>
          {address}
        </Text>
        <Icon name="close" size={16} tone={tone} />
      </View>
    </Touchable>
  );
}

function useSuggestions(q, chosen) {
  const { data } = useApiQuery(['recipients'], fetchSuggestions, { q }, { enabled: q !== '' });
  return (data?.items ?? []).filter(({ email }) => !chosen.includes(email.toLowerCase())).slice(0, MOST_SUGGESTIONS);
}

/**
 * Email addresses as chips, with suggestions from the directory and contacts. `value` is an array, and always
 * includes what is still being typed, so that submitting never drops it; the form's schema refuses what is no address.
 * `kindOf(address)` may mark a chip as `warning` or `error`. `bare` leaves out the frame, for use inside a Card.
 */
export function RecipientsField({ label, value, onChange, error, kindOf, bare, trailing, ...inputProps }) {
  const styles = useStyles();
  const input = useRef(null);
  const { q, field } = useSearch();
  const suggestions = useSuggestions(field.value && q, value);
  const chips = value.slice(0, Math.max(0, value.length - addressesIn(field.value).length));

  function settle(text) {
    field.onChangeText('');
    onChange([...new Set([...chips, ...addressesIn(text)])]);
  }

  function type(text) {
    if (FINISHED_ADDRESS.test(text)) return settle(text);
    field.onChangeText(text);
    onChange([...chips, ...addressesIn(text)]);
  }

  const settleIfComplete = () => field.value !== '' && addressesIn(field.value).every(isEmail) && settle(field.value);

  return (
    <View style={bare ? styles.bare : styles.framed}>
      <View style={styles.line}>
        <Pressable aria-hidden tabIndex={-1} onPress={() => input.current.focus()} style={styles.label}>
          <Text variant="caption" tone="secondary">
            {label}
          </Text>
        </Pressable>
        <View style={styles.entries}>
          {chips.map((address, position) => (
            <AddressChip
              key={address}
              address={address}
              kind={isEmail(address) ? kindOf?.(address) : 'error'}
              onRemove={() => onChange(value.filter((_, other) => other !== position))}
            />
          ))}
          <Input
            ref={input}
            aria-label={label}
            inputMode="email"
            autoCapitalize="none"
            autoCorrect={false}
            submitBehavior="submit"
            {...inputProps}
            value={field.value}
            onChangeText={type}
            onSubmitEditing={settleIfComplete}
            // The focus may be leaving for one of the suggestions.
            onBlur={() => suggestions.length === 0 && settleIfComplete()}
            style={[styles.input, field.value !== '' && styles.typing]}
          />
        </View>
        {trailing}
      </View>
      {error ? (
        <View style={styles.error}>
          <FieldError>{error}</FieldError>
        </View>
      ) : null}
      {suggestions.map(({ name, email }) => (
        <Row
          key={email}
          leading={<Avatar name={name || email} size={34} />}
          title={name}
          subtitle={email}
          onPress={() => settle(email)}
        />
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, size }) => ({
  framed: { borderWidth: 1, borderColor: colors.border, borderRadius: radius.control, backgroundColor: colors.card },
  bare: { borderTopWidth: 1, borderTopColor: colors.softBorder },
  line: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingRight: 4,
    paddingVertical: 3,
  },
  label: { minWidth: 50, paddingLeft: 14, paddingRight: 8, minHeight: size.touch, justifyContent: 'center' },
  entries: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  // Until something is typed, it takes only what the chips leave, so that no line stands empty.
  input: { flexGrow: 1, flexBasis: 8, width: 8, minHeight: size.touch },
  typing: { flexBasis: '60%' },
  error: { paddingHorizontal: 14, paddingBottom: 8 },
  chipTarget: { maxWidth: '92%', minHeight: size.touch, justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: radius.control,
  },
  address: { flexShrink: 1, minWidth: 0 },
}));
