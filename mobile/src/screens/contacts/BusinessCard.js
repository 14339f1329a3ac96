import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { picturePathOf } from '../../api/files.js';
import { Banner } from '../../components/Banner.js';
import { Picture, usePicture } from '../../components/Picture.js';
import { Touchable } from '../../components/Touchable.js';
import { makeStyles } from '../../theme/index.js';

/** A contact's picture keeps its file id when it is replaced, so the contact's version tells them apart. */
export const useContactPicture = (fileId, version = '') =>
  usePicture(`${picturePathOf(fileId)}?version=${version}`, { enabled: Boolean(fileId) });

/** The picture of a business card. A tap opens it in the Viewer, to zoom. */
export function BusinessCard({ fileId, version }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { data, isFetching, refetch } = useContactPicture(fileId, version);
  if (!data && !isFetching) {
    return (
      <Banner
        kind="error"
        message={t('contacts.cardFailed')}
        action={{ label: t('common.retry'), onPress: () => refetch() }}
      />
    );
  }
  return (
    <Touchable label={t('contacts.openCard')} onPress={() => router.push(`/file/${fileId}`)} style={styles.card}>
      {data ? (
        <Picture
          source={data}
          label={t('contacts.businessCard')}
          contentFit="contain"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <ActivityIndicator aria-label={t('common.loading')} />
      )}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  card: {
    aspectRatio: 91 / 55,
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.softBorder,
    borderRadius: radius.control,
    backgroundColor: colors.inset,
    overflow: 'hidden',
  },
}));
