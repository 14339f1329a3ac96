import { roomTitleSchema } from '@inro/rules/chat.js';
import { useTranslation } from 'react-i18next';
import { FormField } from '../../components/Field.js';

export function GroupNameField(props) {
  const { t } = useTranslation();
  return (
    <FormField
      name="title"
      label={t('chat.groupName')}
      invalid={t('chat.groupNameInvalid')}
      maxLength={roomTitleSchema.shape.title.maxLength}
      {...props}
    />
  );
}
