import { useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../../api/hooks.js';
import { fetchMail } from '../../../api/mail.js';
import { Banner } from '../../../components/Banner.js';
import { Card } from '../../../components/Card.js';
import { goBack, Header } from '../../../components/Header.js';
import { IconButton } from '../../../components/IconButton.js';
import { QueryView } from '../../../components/QueryView.js';
import { Screen, ScrollBody } from '../../../components/Screen.js';
import { mailKeys } from '../../../mail/queryKeys.js';
import { useMailActions } from '../../../mail/useMailActions.js';
import { useOnline } from '../../../session/context.js';
import { AttachmentRow } from '../AttachmentRow.js';
import { MailMenu } from '../MailMenu.js';
import { useFolders } from '../useFolders.js';
import { MailBody } from './MailBody.js';
import { Correspondents, MailSubject } from './MailHeading.js';
import { ReplyBar } from './ReplyBar.js';

function MailContent({ mail }) {
  const { t } = useTranslation();
  const actions = useMailActions();
  const online = useOnline();
  const [showsRemote, setShowsRemote] = useState(false);
  const attachments = mail.attachments.filter(({ inline }) => !inline);

  const markRead = useEffectEvent(
    () => mail.unread && !mail.isAttached && online && actions.mark(mail, { unread: false }),
  );
  useEffect(() => void markRead(), []);

  return (
    <>
      <ScrollBody>
        <MailSubject mail={mail} />
        <Card>
          <Correspondents mail={mail} />
          {attachments.map((file) => (
            <AttachmentRow key={file.id} file={file} />
          ))}
        </Card>
        {mail.remoteImageCount > 0 && !showsRemote && (
          <Banner
            kind="info"
            icon="image-off-outline"
            message={t('mail.remoteImages')}
            action={{ label: t('mail.showImages'), onPress: () => setShowsRemote(true) }}
          />
        )}
        <MailBody mail={mail} showsRemote={showsRemote} />
        {mail.shortened && <Banner icon="content-cut" message={t('mail.shortened')} />}
      </ScrollBody>
      <ReplyBar mail={mail} />
    </>
  );
}

function MailTools({ mail, role }) {
  const { t } = useTranslation();
  const actions = useMailActions();
  const online = useOnline();
  const [showsMenu, setShowsMenu] = useState(false);
  const leaving = (action) => () => {
    action(mail);
    goBack();
  };
  return (
    <>
      {role !== 'archive' && (
        <IconButton
          icon="archive-outline"
          label={t('mail.archive')}
          disabled={!online}
          onPress={leaving(actions.archive)}
        />
      )}
      {role !== 'trash' && (
        <IconButton
          icon="trash-can-outline"
          label={t('common.delete')}
          disabled={!online}
          onPress={leaving(actions.trash)}
        />
      )}
      <IconButton icon="dots-vertical" label={t('common.more')} onPress={() => setShowsMenu(true)} />
      {showsMenu && <MailMenu mail={mail} onClose={() => setShowsMenu(false)} onDone={goBack} />}
    </>
  );
}

export function MailScreen() {
  const { t } = useTranslation();
  const { mailId } = useLocalSearchParams();
  const query = useApiQuery(mailKeys.messages, fetchMail, { id: mailId });
  const mail = query.error?.code === 'not_found' ? undefined : query.data;
  const folder = useFolders().folderWithId(mail?.folder);
  const title = mail?.isAttached ? t('mail.attachedMail') : (folder?.title ?? t('common.places.mail'));
  return (
    <Screen
      header={
        <Header title={title}>{mail && !mail.isAttached && <MailTools mail={mail} role={folder?.role} />}</Header>
      }
    >
      <QueryView query={query}>{() => <MailContent key={mail.id} mail={mail} />}</QueryView>
    </Screen>
  );
}
