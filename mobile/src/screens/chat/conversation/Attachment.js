import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { picturePathOf } from '../../../api/files.js';
import { Icon } from '../../../components/Icon.js';
import { Picture, usePicture } from '../../../components/Picture.js';
import { Text } from '../../../components/Text.js';
import { Touchable } from '../../../components/Touchable.js';
import { FileSquare } from '../../../files/FileSquare.js';
import { useFormat } from '../../../i18n/useFormat.js';
import { makeStyles } from '../../../theme/index.js';

const IMAGE_WIDTH = 232;
const [TALLEST, WIDEST] = [0.7, 2.2];

/** Its frame has the image's shape from the start, so the list does not move when the image arrives. */
function InlineImage({ file }) {
  const styles = useStyles();
  const picture = usePicture(picturePathOf(file.id));
  const aspectRatio = Math.min(Math.max(file.width / file.height || 1, TALLEST), WIDEST);
  return (
    <View style={[styles.frame, { height: IMAGE_WIDTH / aspectRatio }]}>
      {picture.data ? (
        <Picture source={picture.data} recyclingKey={file.id} style={styles.picture} />
      ) : (
        <Icon name={picture.isError ? 'image-broken-variant' : 'image-outline'} size={32} tone="secondary" />
      )}
    </View>
  );
}

export function FileCard({ file, note }) {
  const styles = useStyles();
  const size = useFormat().bytes(file.size);
  return (
    <View style={styles.card}>
      <FileSquare file={file} />
      <View style={styles.words}>
        <Text bold numberOfLines={2}>
          {file.name}
        </Text>
        <Text variant="meta" tone="secondary">
          {note ? `${size} · ${note}` : size}
        </Text>
      </View>
    </View>
  );
}

export function Attachment({ message: { kind, file }, onLongPress }) {
  const { t } = useTranslation();
  const isImage = kind === 'inlineImage';
  return (
    <Touchable
      label={isImage ? t('chat.openPhoto', { name: file.name }) : undefined}
      onPress={() => router.push(`/file/${file.id}`)}
      onLongPress={onLongPress}
    >
      {isImage ? <InlineImage file={file} /> : <FileCard file={file} note={t('chat.opensInViewer')} />}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  frame: {
    minWidth: IMAGE_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: 2,
    borderRadius: radius.small,
    backgroundColor: colors.inset,
    overflow: 'hidden',
  },
  picture: { width: '100%', height: '100%' },
  card: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingVertical: 3 },
  words: { flexShrink: 1 },
}));
