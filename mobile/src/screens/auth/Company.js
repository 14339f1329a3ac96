import { companySchema } from '@inro/rules/accounts.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { fetchCompany } from '../../api/auth.js';
import { Button } from '../../components/Button.js';
import { FieldError, FormField } from '../../components/Field.js';
import { Row } from '../../components/Row.js';
import { Text } from '../../components/Text.js';
import { useStepForm } from './useStepForm.js';

export function CompanyForm({ signIn, onFound }) {
  const { t } = useTranslation();
  const { control, submit, busy, failure } = useStepForm({
    schema: companySchema,
    defaultValues: { tenantCode: '' },
    action: (values) => signIn.ask(fetchCompany, values).then(onFound),
    wording: { not_found: t('auth.company.unknown') },
  });
  return (
    <>
      <Text tone="secondary">{t('auth.company.hint')}</Text>
      <FormField
        control={control}
        name="tenantCode"
        label={t('auth.company.code')}
        invalid={t('auth.company.needed')}
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={submit}
      />
      <FieldError>{failure}</FieldError>
      <Button label={t('common.continue')} busy={busy} onPress={submit} />
    </>
  );
}

export function CompanyRow({ company, onChange }) {
  const { t } = useTranslation();
  return (
    <Row
      icon="domain"
      title={company.name}
      trailing={<Button kind="plain" label={t('auth.company.change')} onPress={onChange} style={styles.change} />}
      style={styles.row}
    >
      <Text variant="meta" tone="secondary">
        {t('auth.company.code')} {company.code}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 0, paddingHorizontal: 0, paddingVertical: 0, borderTopWidth: 0 },
  change: { paddingHorizontal: 6 },
});
