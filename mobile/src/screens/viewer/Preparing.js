import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../components/Text.js';
import { FileSquare } from '../../files/FileSquare.js';
import { Progress } from '../../files/Progress.js';
import { makeStyles } from '../../theme/index.js';

export function Preparing({ file = { name: '' }, status }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const step = t(status === 'converting' ? 'viewer.converting' : 'viewer.queued');
  return (
    <View style={styles.preparing}>
      <FileSquare file={file} size={76} />
      <Text variant="section" centered aria-live="polite" style={styles.step}>
        {step}
      </Text>
      <Text tone="secondary" centered>
        {t('viewer.onServer')}
      </Text>
      <View style={styles.progress}>
        <Progress label={step} />
      </View>
    </View>
  );
}

const useStyles = makeStyles(() => ({
  preparing: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 6, padding: 24 },
  step: { marginTop: 10 },
  progress: { width: 200, marginTop: 14 },
}));
