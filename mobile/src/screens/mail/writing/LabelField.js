import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChoiceSheet } from '../../../components/ChoiceSheet.js';
import { Icon } from '../../../components/Icon.js';
import { Text } from '../../../components/Text.js';
import { Touchable } from '../../../components/Touchable.js';
import { useMailOptions } from '../../../mail/useMailOptions.js';
import { usePolicy } from '../../../session/context.js';
import { makeStyles } from '../../../theme/index.js';
import { LabelChip, labelToneOf, useLabelOf } from '../../../mail/LabelChip.js';
import { FormLine } from './TextFields.js';

export function LabelField({ control }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { labels } = useMailOptions();
  const isMandatory = usePolicy().mailLabelMandatory;
  const { field, fieldState } = useController({ control, name: 'sensitivityLabelId' });
  const label = useLabelOf({ sensitivityLabelId: field.value });
  const [choosing, setChoosing] = useState(false);
  if (labels.length === 0 && !isMandatory) return null;

  const choices = labels.map((choice) => ({
    value: choice.id,
    label: choice.name,
    leading: <Icon name="shield" size={24} tone={labelToneOf(choice)} />,
  }));
  const none = { value: null, label: t('mail.noLabel'), icon: 'shield-off-outline' };
  const blank = isMandatory ? t('mail.labelNeeded') : none.label;
  return (
    <FormLine name={t('mail.fields.label')} error={fieldState.error && t('errors.label_required')}>
      <Touchable
        label={`${t('mail.sensitivityLabel')}: ${label?.name ?? blank}`}
        onPress={() => setChoosing(true)}
        style={styles.picker}
      >
        <View style={styles.value}>{label ? <LabelChip label={label} /> : <Text tone="secondary">{blank}</Text>}</View>
        <Icon name="menu-down" size={24} tone="secondary" />
      </Touchable>
      {choosing && (
        <ChoiceSheet
          title={t('mail.sensitivityLabel')}
          hint={isMandatory && t(labels.length > 0 ? 'mail.labelMandatory' : 'mail.labelsMissing')}
          choices={isMandatory ? choices : [...choices, none]}
          value={field.value}
          onChoose={field.onChange}
          onClose={() => setChoosing(false)}
        />
      )}
    </FormLine>
  );
}

const useStyles = makeStyles(({ size }) => ({
  picker: { flex: 1, flexDirection: 'row', alignItems: 'center', minHeight: size.control },
  value: { flex: 1, flexDirection: 'row' },
}));
