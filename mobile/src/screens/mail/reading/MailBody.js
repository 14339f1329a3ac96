import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { remoteImagePathOf } from '../../../api/mail.js';
import { Button } from '../../../components/Button.js';
import { Card } from '../../../components/Card.js';
import { Text } from '../../../components/Text.js';
import { firstPieces } from '../../../mail/firstPieces.js';
import { htmlBlocks } from '../../../mail/htmlBlocks.js';
import { makeStyles } from '../../../theme/index.js';
import { MailImages } from './MailImages.js';
import { MailTable } from './MailTable.js';
import { MailText } from './MailText.js';

const PIECES_AT_ONCE = 800;

export function MailBody({ mail, showsRemote }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const whole = useMemo(() => htmlBlocks(mail.bodyHtml), [mail.bodyHtml]);
  const [shown, setShown] = useState(PIECES_AT_ONCE);
  const { blocks, isMore } = firstPieces(whole, shown);
  const sourceOf = ({ src, remote }) => src ?? (showsRemote && remoteImagePathOf(mail.id, remote));

  function renderBlock(block, key) {
    switch (block.type) {
      case 'images':
        return <MailImages key={key} {...block} sourceOf={sourceOf} />;
      case 'table':
        return <MailTable key={key} {...block} renderBlock={renderBlock} />;
      case 'rule':
        return <View key={key} style={styles.rule} />;
      case 'quote':
        return (
          <View key={key} style={styles.quote}>
            {block.blocks.map(renderBlock)}
          </View>
        );
      case 'item':
        return (
          <View key={key} style={styles.item}>
            <Text style={styles.marker}>{block.marker}</Text>
            <View style={styles.itemContent}>{block.blocks.map(renderBlock)}</View>
          </View>
        );
      default:
        return <MailText key={key} {...block} />;
    }
  }

  return (
    <Card padded>
      <View style={styles.body}>
        {blocks.map(renderBlock)}
        {blocks.length === 0 && <Text tone="secondary">{t('mail.noText')}</Text>}
      </View>
      {isMore && <Button kind="tonal" label={t('mail.showMore')} onPress={() => setShown(shown + PIECES_AT_ONCE)} />}
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  body: { gap: 8, padding: 2 },
  rule: { height: 1, marginVertical: 4, backgroundColor: colors.border },
  quote: { gap: 8, paddingLeft: 9, borderLeftWidth: 3, borderLeftColor: colors.selectedBorder },
  item: { flexDirection: 'row', gap: 6 },
  marker: { minWidth: 16, textAlign: 'right' },
  itemContent: { flex: 1, gap: 4 },
}));
