import { StyleSheet } from 'react-native';
import { useOpenLink } from '../../../browser/useOpenLink.js';
import { Text } from '../../../components/Text.js';
import { toneOf } from '../../../mail/tones.js';
import { useDevice } from '../../../session/context.js';

export function MailText({ runs, align }) {
  const openLink = useOpenLink();
  const fixedFont = useDevice().platform === 'ios' ? 'Menlo' : 'monospace';
  // The outer text sets the least height of each line.
  const outerVariant = runs[0].variant === 'caption' ? 'caption' : 'body';

  function renderRun({ text, variant = 'body', bold, italic, line, fixedWidth, color, href }, key) {
    const tone = href ? 'accent' : toneOf(color);
    const isPlain = variant === outerVariant && !(bold || italic || line || fixedWidth || tone);
    if (isPlain || text.trim() === '') return text;
    return (
      <Text
        key={key}
        selectable
        variant={variant}
        tone={tone}
        bold={bold && variant !== 'section'}
        {...(href && { role: 'link', onPress: () => openLink(href) })}
        style={[
          italic && styles.italic,
          fixedWidth && { fontFamily: fixedFont },
          { textDecorationLine: href ? 'underline' : line },
        ]}
      >
        {text}
      </Text>
    );
  }

  return (
    <Text selectable variant={outerVariant} style={{ textAlign: align }}>
      {runs.map(renderRun)}
    </Text>
  );
}

const styles = StyleSheet.create({ italic: { fontStyle: 'italic' } });
