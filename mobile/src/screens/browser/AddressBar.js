import { resolveSite } from '@inro/rules/companyApps.js';
import { parseTypedAddress, parseUrl } from '@inro/rules/hosts.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { Banner } from '../../components/Banner.js';
import { Icon } from '../../components/Icon.js';
import { Input } from '../../components/Input.js';
import { Text } from '../../components/Text.js';
import { usePolicy } from '../../session/context.js';
import { makeStyles } from '../../theme/index.js';

/** Shows the host of `address`, and all of it for editing. `onOpen` gets only addresses that are permitted. */
export function AddressBar({ address, isTrusted, onOpen, leading, action, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const policy = usePolicy();
  const [typed, setTyped] = useState(null);
  const [refusal, setRefusal] = useState(null);
  const isEditing = typed !== null;
  const host = isEditing ? undefined : parseUrl(address)?.hostname;

  function edit(text) {
    setTyped(text);
    setRefusal(null);
  }

  function submit() {
    const url = parseTypedAddress(typed ?? '');
    const site = resolveSite(policy, url);
    if (!site) return setRefusal(url || typed?.includes(':') ? 'errors.site_not_permitted' : 'browser.notAnAddress');
    edit(null);
    Keyboard.dismiss();
    onOpen(site.url.href);
  }

  let icon = { name: 'web', tone: 'secondary' };
  if (host) icon = isTrusted ? { name: 'shield-check', tone: 'success' } : { name: 'shield-alert', tone: 'error' };

  return (
    <>
      <View style={[styles.bar, !leading && styles.alone]}>
        {leading}
        <View style={[styles.field, refusal && styles.refused]}>
          <Icon {...icon} size={20} />
          <View style={styles.words}>
            <Input
              aria-label={t('browser.address')}
              aria-invalid={Boolean(refusal)}
              placeholder={t('browser.addressHint')}
              value={typed ?? host ?? ''}
              onFocus={() => setTyped(typed ?? address ?? '')}
              onBlur={() => address && edit(null)}
              onChangeText={edit}
              onSubmitEditing={submit}
              selectTextOnFocus
              blurOnSubmit={false}
              inputMode="url"
              enterKeyHint="go"
              autoCapitalize="none"
              autoCorrect={false}
              style={[styles.input, host && styles.covered]}
            />
            {host && (
              <Text aria-hidden variant="caption" numberOfLines={1} ellipsizeMode="head" style={styles.host}>
                {host}
              </Text>
            )}
          </View>
          {(!isEditing && action) || <View style={styles.end} />}
        </View>
        {children}
      </View>
      {refusal && <Banner inset kind="error" icon="cancel" message={t(refusal)} />}
    </>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  bar: { flexDirection: 'row', alignItems: 'center', minHeight: 58 },
  alone: { paddingHorizontal: space.gutter },
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 10,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.round,
    backgroundColor: colors.card,
  },
  refused: { borderColor: colors.error },
  words: { flex: 1, justifyContent: 'center', marginLeft: 6 },
  input: { minHeight: size.touch },
  // The end of a host says whose it is, and only a Text can shorten the start instead.
  covered: { color: 'transparent' },
  host: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none', backgroundColor: colors.card },
  end: { width: space.card },
}));
