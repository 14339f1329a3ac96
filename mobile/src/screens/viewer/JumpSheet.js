import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import { Button } from '../../components/Button.js';
import { FormField } from '../../components/Field.js';
import { Sheet, SheetAction } from '../../components/Sheet.js';
import { makeStyles } from '../../theme/index.js';

export function JumpSheet({ pageCount, onGoTo, onClose }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const schema = z.object({ page: z.coerce.number().int().min(1).max(pageCount) });
  const { control, handleSubmit } = useForm({ resolver: zodResolver(schema), defaultValues: { page: '' } });

  function jump(page) {
    onClose();
    onGoTo(page);
  }
  const submit = handleSubmit(({ page }) => jump(page));

  return (
    <Sheet title={t('viewer.goToPage')} onClose={onClose}>
      <View style={styles.form}>
        <FormField
          autoFocus
          control={control}
          name="page"
          label={t('viewer.pageNumber', { pageCount })}
          invalid={t('viewer.noSuchPage', { pageCount })}
          inputMode="numeric"
          onSubmitEditing={submit}
          style={styles.field}
        />
        <Button label={t('viewer.go')} onPress={submit} style={styles.go} />
      </View>
      <SheetAction icon="page-first" label={t('viewer.firstPage')} onPress={() => jump(1)} />
      <SheetAction icon="page-last" label={t('viewer.lastPage')} onPress={() => jump(pageCount)} />
    </Sheet>
  );
}

const useStyles = makeStyles(({ space }) => ({
  form: { flexDirection: 'row', alignItems: 'flex-start', gap: space.gutter, marginBottom: 6 },
  field: { flex: 1 },
  go: { minWidth: 76, minHeight: 55 },
}));
