import { fileKindOf } from '@inro/rules/files.js';
import { limits } from '@inro/rules/limits.js';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { fetchFile } from '../../api/files.js';
import { useApiQuery } from '../../api/hooks.js';
import { SendToChatSheet } from '../../chat/SendToChatSheet.js';
import { Header } from '../../components/Header.js';
import { IconButton } from '../../components/IconButton.js';
import { Screen } from '../../components/Screen.js';
import { useFormat } from '../../i18n/useFormat.js';
import { usePolicy } from '../../session/context.js';
import { Entries } from './Entries.js';
import { Failure } from './Failure.js';
import { Locked } from './Locked.js';
import { Pages } from './Pages.js';
import { Preparing } from './Preparing.js';
import { useRenderJob } from './useRenderJob.js';

function Rendering({ fileId, file, onRestart }) {
  const { query, unlock, restart } = useRenderJob(fileId);
  const job = query.data;
  const error = query.isPaused ? { code: 'unreachable' } : query.error;

  function startAgain() {
    onRestart();
    restart();
  }

  if (job?.status === 'failed') return <Failure reason={job.error} onRetry={startAgain} />;
  if (job?.pagesReady && !query.error) return <Pages key={job.id} job={job} onExpired={startAgain} />;
  if (job?.isArchive) return <Entries job={job} />;
  if (error) return <Failure reason={error.code} error={error} onRetry={startAgain} />;
  if (job?.triesLeft) return <Locked job={job} unlock={unlock} />;
  return <Preparing file={file} status={job?.status} />;
}

export function ViewerScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const { fileId } = useLocalSearchParams();
  const { data: file, refetch } = useApiQuery(['viewer', 'file'], fetchFile, fileId);
  const [sending, setSending] = useState(false);
  const canSend = usePolicy().features.chat && file && !file.viewOnly && file.size <= limits.viewedFileBytes;

  const header = (
    <Header
      title={file?.name ?? t('viewer.title')}
      subtitle={file && `${t(`files.kinds.${fileKindOf(file)}`)} · ${format.bytes(file.size)}`}
    >
      {canSend && (
        <IconButton icon="chat-plus-outline" label={t('viewer.sendToChat')} onPress={() => setSending(true)} />
      )}
    </Header>
  );
  return (
    <Screen header={header}>
      <Rendering key={fileId} fileId={fileId} file={file} onRestart={refetch} />
      {sending && <SendToChatSheet file={file} onClose={() => setSending(false)} />}
    </Screen>
  );
}
