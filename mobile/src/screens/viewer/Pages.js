import { pageWidths } from '@inro/rules/files.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { pagePathOf } from '../../api/viewer.js';
import { usePicture } from '../../components/Picture.js';
import { Failure } from './Failure.js';
import { PageBar } from './PageBar.js';
import { Paper } from './Paper.js';

/** A document one page at a time, with the next one already loaded. */
export function Pages({ job, onExpired }) {
  const { t } = useTranslation();
  const [{ page, zoom }, setView] = useState({ page: 1, zoom: 1 });
  const [stage, setStage] = useState(null);
  const picture = usePicture(pagePathOf(job.id, page, pageWidths[0]));
  usePicture(pagePathOf(job.id, page + 1, pageWidths[0]), { enabled: picture.isSuccess && page < job.pagesReady });

  const goTo = (wanted) => wanted >= 1 && wanted <= job.pagesReady && setView({ page: wanted, zoom: 1 });
  const setZoom = (wanted) => setView({ page, zoom: wanted });

  function content() {
    const reason = picture.isPaused ? 'unreachable' : picture.error?.code;
    if (picture.data && stage) {
      const paper = { job, page, source: picture.data, stage, zoom };
      return <Paper key={page} {...paper} onZoom={setZoom} onTurn={(step) => goTo(page + step)} />;
    }
    if (!reason || picture.isFetching) return <ActivityIndicator aria-label={t('common.loading')} />;
    return <Failure reason={reason} onRetry={reason === 'not_found' ? onExpired : () => picture.refetch()} />;
  }

  return (
    <>
      <View style={styles.stage} onLayout={({ nativeEvent }) => setStage(nativeEvent.layout)}>
        {content()}
      </View>
      <PageBar page={page} pageCount={job.pageCount} zoom={zoom} onGoTo={goTo} onZoom={setZoom} />
    </>
  );
}

const styles = StyleSheet.create({ stage: { flex: 1, justifyContent: 'center', overflow: 'hidden' } });
