import { zodResolver } from '@hookform/resolvers/zod';
import { filePasswordSchema, passwordTries } from '@inro/rules/filePasswords.js';
import { isUnderWay } from '@inro/rules/files.js';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { describeError } from '../../api/errors.js';
import { Button } from '../../components/Button.js';
import { FormField } from '../../components/Field.js';
import { IconSquare } from '../../components/Icon.js';
import { ScrollBody } from '../../components/Screen.js';
import { Sheet } from '../../components/Sheet.js';
import { Skeleton } from '../../components/Skeleton.js';
import { StateMessage } from '../../components/StateMessage.js';
import { Text } from '../../components/Text.js';
import { useOnline } from '../../session/context.js';
import { makeStyles } from '../../theme/index.js';

function PasswordSheet({ job, unlock, onClose }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const online = useOnline();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(filePasswordSchema),
    defaultValues: { password: '' },
  });
  const checking = unlock.isPending || isUnderWay(job);
  const submit = handleSubmit(({ password }) => !checking && unlock.mutate({ id: job.id, password }));

  function complaint() {
    if (unlock.error) return describeError(t, unlock.error);
    if (checking || job.triesLeft === passwordTries.count) return null;
    return t(unlock.isSuccess ? 'viewer.wrongPassword' : 'viewer.triesLeft', { count: job.triesLeft });
  }
  const error = complaint();

  return (
    <Sheet label={t('viewer.needsPassword')} onClose={onClose}>
      <View style={styles.form}>
        <View style={styles.heading}>
          <IconSquare icon="lock-outline" tint="orange" size={46} />
          <View style={styles.words}>
            <Text role="heading" variant="section">
              {t('viewer.needsPassword')}
            </Text>
            <Text variant="caption" tone="secondary">
              {t('viewer.onServer')}
            </Text>
          </View>
        </View>
        <FormField
          secret
          autoFocus
          control={control}
          name="password"
          label={t('viewer.password')}
          invalid={t('viewer.enterPassword')}
          enterKeyHint="go"
          onSubmitEditing={submit}
          {...(error && { error })}
        />
        <Button label={t('viewer.open')} busy={checking} disabled={!online} onPress={submit} />
      </View>
    </Sheet>
  );
}

export function Locked({ job, unlock }) {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(true);
  return asking ? (
    <>
      <View aria-hidden>
        <Skeleton />
      </View>
      <PasswordSheet job={job} unlock={unlock} onClose={() => setAsking(false)} />
    </>
  ) : (
    <ScrollBody>
      <StateMessage icon="lock-outline" title={t('viewer.needsPassword')} hint={t('viewer.onServer')}>
        <Button label={t('viewer.enterPassword')} onPress={() => setAsking(true)} />
      </StateMessage>
    </ScrollBody>
  );
}

const useStyles = makeStyles(({ space }) => ({
  form: { gap: space.card, paddingTop: 4 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.gutter },
  words: { flex: 1 },
}));
