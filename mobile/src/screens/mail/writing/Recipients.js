import { limits } from '@inro/rules/limits.js';
import { isEmail } from '@inro/rules/recipients.js';
import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner.js';
import { IconButton } from '../../../components/IconButton.js';
import { RecipientsField } from '../../../components/RecipientsField.js';
import { useMailOptions } from '../../../mail/useMailOptions.js';

const FIELDS = ['to', 'cc', 'bcc'];

function faultOf(addresses) {
  if (addresses.length === 0) return 'mail.recipientNeeded';
  return addresses.every(isEmail) ? 'mail.tooManyRecipients' : 'mail.notAnAddress';
}

function AddressLine({ control, name, refused = [], ...props }) {
  const { t } = useTranslation();
  const { isOutside } = useMailOptions();
  const { field, fieldState } = useController({ control, name, rules: { deps: ['to'] } });
  function kindOf(address) {
    if (refused.includes(address)) return 'error';
    return isOutside(address) ? 'warning' : undefined;
  }
  const error = fieldState.error && t(faultOf(field.value), { most: limits.mailRecipients });
  return (
    <RecipientsField
      bare
      label={t(`mail.fields.${name}`)}
      value={field.value}
      onChange={field.onChange}
      kindOf={kindOf}
      error={error}
      {...props}
    />
  );
}

/** To, Cc and, on request, Bcc. `refused` are the addresses that the mail server turned down. */
export function Recipients({ autoFocus, ...line }) {
  const { t } = useTranslation();
  const bcc = useWatch({ control: line.control, name: 'bcc' });
  const [showsBcc, setShowsBcc] = useState(bcc.length > 0);
  const addBcc = (
    <IconButton icon="chevron-down" tone="secondary" label={t('mail.addBcc')} onPress={() => setShowsBcc(true)} />
  );
  return (
    <>
      <AddressLine {...line} name="to" autoFocus={autoFocus} />
      <AddressLine {...line} name="cc" trailing={!showsBcc && addBcc} />
      {showsBcc && <AddressLine {...line} name="bcc" />}
    </>
  );
}

export function OutsideNotice({ control }) {
  const { t } = useTranslation();
  const { isOutside } = useMailOptions();
  const recipients = new Set(useWatch({ control, name: FIELDS }).flat());
  const count = [...recipients].filter((address) => /@.+\.../.test(address) && isOutside(address)).length;
  return count > 0 && <Banner icon="earth" message={t('mail.outsideRecipients', { count })} />;
}
