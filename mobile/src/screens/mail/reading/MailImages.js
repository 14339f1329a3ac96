import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useOpenLink } from '../../../browser/useOpenLink.js';
import { Picture, usePicture } from '../../../components/Picture.js';
import { Touchable } from '../../../components/Touchable.js';
import { makeStyles } from '../../../theme/index.js';
import { MailText } from './MailText.js';

const UNTIL_LOADED = { width: 120, height: 40 };
const JUSTIFIED = { center: 'center', right: 'flex-end' };

/** `src` is a path of our server or a data address. Without one, or if it fails, the image's description shows. */
function MailImage({ src, alt, width, height, href }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const openLink = useOpenLink();
  const [natural, setNatural] = useState(width && height ? { width, height } : UNTIL_LOADED);
  const isOnServer = Boolean(src) && src.startsWith('/');
  const picture = usePicture(isOnServer ? src : null, { enabled: isOnServer });

  if (!src || picture.isError) {
    return <MailText runs={[{ text: `[${alt?.trim() || t('mail.image')}]`, variant: 'caption', href }]} />;
  }

  const aspectRatio = natural.width / natural.height;
  const shape = [styles.image, { width: width || height * aspectRatio || natural.width, aspectRatio }];
  const renderPicture = (style) => (
    <Picture
      source={isOnServer ? picture.data : src}
      label={alt}
      contentFit="contain"
      onLoad={({ source }) => setNatural(source)}
      style={style}
    />
  );
  const fileId = /^\/files\/([^/]+)/.exec(src)?.[1];
  if (!href && !fileId) return renderPicture(shape);
  return (
    <Touchable
      role="link"
      label={alt || t('mail.image')}
      onPress={() => (href ? openLink(href) : router.push(`/file/${fileId}`))}
      style={shape}
    >
      {renderPicture(styles.filling)}
    </Touchable>
  );
}

export function MailImages({ images, align, sourceOf }) {
  const styles = useStyles();
  const shown = images.filter((image) => sourceOf(image) || image.alt?.trim() || image.href);
  if (shown.length === 0) return null;
  return (
    <View style={[styles.images, { justifyContent: JUSTIFIED[align] }]}>
      {shown.map((image) => (
        <MailImage key={images.indexOf(image)} {...image} src={sourceOf(image)} />
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  images: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  // Images with see-through parts are drawn for white paper.
  image: { maxWidth: '100%', borderRadius: radius.tail, backgroundColor: colors.paper, overflow: 'hidden' },
  filling: { width: '100%', height: '100%' },
}));
