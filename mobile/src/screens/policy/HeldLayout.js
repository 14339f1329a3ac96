import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Button } from '../../components/Button.js';
import { Icon } from '../../components/Icon.js';
import { Screen, useBottomClearance } from '../../components/Screen.js';
import { Text } from '../../components/Text.js';
import { useFormat } from '../../i18n/useFormat.js';
import { useRuntime, useSession } from '../../session/context.js';
import { makeStyles } from '../../theme/index.js';

function Retry() {
  const { t } = useTranslation();
  const format = useFormat();
  const { session, device } = useRuntime();
  const [attempt, setAttempt] = useState({});
  async function retry() {
    setAttempt({ ...attempt, busy: true });
    await session.retry();
    setAttempt({ at: device.clock.now() });
  }
  return (
    <>
      {attempt.at && (
        <Text aria-live="polite" variant="caption" tone="secondary" centered>
          {t('policy.held.noChange', { time: format.time(attempt.at) })}
        </Text>
      )}
      <Button label={t('common.retry')} busy={attempt.busy} onPress={retry} />
    </>
  );
}

/** The reason scrolls, and the way out stays in reach. `action` takes the place of Retry. */
export function HeldLayout({ icon, failed, title, hint, emphasis, action = <Retry />, canLeave = true, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { session } = useRuntime();
  const signedIn = useSession((state) => Boolean(state.token));
  const paddingBottom = useBottomClearance();
  return (
    <Screen header={<View style={styles.aboveBanners} />}>
      <ScrollView tabIndex={0} contentContainerStyle={styles.body}>
        <View style={[styles.emblem, failed && styles.failed]}>
          <Icon name={icon} size={48} tone={failed ? 'error' : 'accent'} />
        </View>
        <View style={styles.words}>
          <Text role="heading" variant="title" centered style={styles.title}>
            {title}
          </Text>
          <Text tone="secondary" centered>
            {hint}
          </Text>
          {emphasis && (
            <Text bold centered>
              {emphasis}
            </Text>
          )}
        </View>
        {children}
      </ScrollView>
      <View style={[styles.actions, { paddingBottom }]}>
        {action}
        {canLeave && (
          <Button
            kind="plain"
            label={t(signedIn ? 'common.signOut' : 'policy.held.backToSignIn')}
            onPress={() => session.signOut()}
          />
        )}
      </View>
    </Screen>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  aboveBanners: { height: space.gutter },
  body: { flexGrow: 1, justifyContent: 'center', gap: space.sheet, padding: space.gutter },
  emblem: { alignSelf: 'center', padding: 22, borderRadius: radius.tabBar, backgroundColor: colors.selected },
  failed: { backgroundColor: colors.errorTint },
  words: { paddingHorizontal: space.gutter },
  title: { marginBottom: 6 },
  actions: { gap: 6, paddingHorizontal: space.sheet, paddingTop: 8 },
}));
