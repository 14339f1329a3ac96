import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenLink } from '../../../browser/useOpenLink.js';
import { Picture, usePicture } from '../../../components/Picture.js';
import { Touchable } from '../../../components/Touchable.js';
import { makeStyles } from '../../../theme/index.js';
import { MailText } from './MailText.js';

const UNTIL_LOADED = { width: 120, height: 40 };

/** `src` is a path of our server or a data address. Without one, or if it fails, the image's description shows. */
export function MailImage({ src, alt, width, href }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const openLink = useOpenLink();
  const [natural, setNatural] = useState(UNTIL_LOADED);
  const isOnServer = Boolean(src) && src.startsWith('/');
  const picture = usePicture(isOnServer ? src : null, { enabled: isOnServer });

  if (!src || picture.isError) {
    const text = alt?.trim() || ((href || picture.isError) && t('mail.image'));
    return text ? <MailText runs={[{ text: `[${text}]`, variant: 'caption', href }]} /> : null;
  }

  const shape = [styles.image, { width: width ?? natural.width, aspectRatio: natural.width / natural.height }];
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

const useStyles = makeStyles(({ colors, radius }) => ({
  // Images with see-through parts are drawn for white paper.
  image: { maxWidth: '100%', borderRadius: radius.tail, backgroundColor: colors.paper, overflow: 'hidden' },
  filling: { width: '100%', height: '100%' },
}));
