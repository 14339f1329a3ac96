import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '../../../components/Avatar.js';
import { Icon } from '../../../components/Icon.js';
import { FactRow, Row } from '../../../components/Row.js';
import { Text } from '../../../components/Text.js';
import { useFormat } from '../../../i18n/useFormat.js';
import { useMailOptions } from '../../../mail/useMailOptions.js';
import { makeStyles } from '../../../theme/index.js';
import { LabelChip, useLabelOf } from '../../../mail/LabelChip.js';

export function MailSubject({ mail }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = useLabelOf(mail);
  const isFromOutside = useMailOptions().isOutside(mail.from);
  const isFlagged = mail.flagged && !mail.isAttached;
  return (
    <View style={styles.subject}>
      <Text role="heading" aria-level={2} variant="title" selectable>
        {mail.subject || t('mail.noSubject')}
      </Text>
      {(label || isFromOutside || isFlagged) && (
        <View style={styles.marks}>
          {label && <LabelChip label={label} />}
          {isFromOutside && <LabelChip label={{ name: t('mail.outsideSender') }} />}
          {isFlagged && (
            <View role="img" aria-label={t('mail.filters.flagged')}>
              <Icon name="flag" size={18} tone="error" />
            </View>
          )}
        </View>
      )}
    </View>
  );
}

/** The sender, always with their address, since a name proves nothing. A tap unfolds the recipients. */
export function Correspondents({ mail }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [unfolded, setUnfolded] = useState(false);
  const name = mail.fromName || mail.from || t('mail.noSender');
  const repliesGoElsewhere = mail.replyTo.some((address) => address !== mail.from);
  const fields = ['to', 'cc', 'bcc', ...(repliesGoElsewhere ? ['replyTo'] : [])].filter(
    (field) => mail[field].length > 0,
  );
  const count = new Set([...mail.to, ...mail.cc, ...mail.bcc]).size;
  return (
    <>
      <Row
        leading={<Avatar name={name} />}
        title={name}
        subtitle={mail.fromName && mail.from}
        {...(fields.length > 0 && {
          'aria-expanded': unfolded,
          trailing: <Icon name={unfolded ? 'chevron-up' : 'chevron-down'} tone="secondary" />,
          onPress: () => setUnfolded(!unfolded),
        })}
      >
        <Text variant="meta" tone="secondary">
          {[format.dateTime(mail.sentAt), count > 0 && t('mail.recipientCount', { count })].filter(Boolean).join(' · ')}
        </Text>
      </Row>
      {unfolded &&
        fields.map((field) => (
          <FactRow key={field} label={t(`mail.fields.${field}`)}>
            {mail[field].join('\n')}
          </FactRow>
        ))}
    </>
  );
}

const useStyles = makeStyles(() => ({
  subject: { gap: 6, marginHorizontal: 6 },
  marks: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
}));
