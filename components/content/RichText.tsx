import type { Block, Span } from '@rowan/core/content/rich-text';
import type { ReactNode } from 'react';
import { Text as NativeText, View } from 'react-native';
import { Column } from '@/components/ui/Column';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { FONTS, RADII, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';
import { openLink } from '@/utils/openLink';

/** React Native's own Text, so that each span inherits the size and colour around it. */
function Spans({ spans }: { spans: Span[] }): ReactNode {
  const styles = useStyles();
  return spans.map(({ text, bold, italic, href }, index) => (
    <NativeText
      key={index}
      style={[italic && styles.italic, bold && styles.bold, Boolean(href) && styles.link]}
      {...(href && { role: 'link', onPress: () => openLink(href) })}
    >
      {text}
    </NativeText>
  ));
}

function Prose({ spans }: { spans: Span[] }): ReactNode {
  return (
    <Text style={useStyles().prose}>
      <Spans spans={spans} />
    </Text>
  );
}

function RichBlock({ block }: { block: Block }): ReactNode {
  const styles = useStyles();
  switch (block.kind) {
    case 'paragraph':
      return <Prose spans={block.spans} />;
    case 'heading':
      return (
        <Text role="heading" variant="subheading" style={styles.heading}>
          <Spans spans={block.spans} />
        </Text>
      );
    case 'callout':
      return (
        <View style={styles.callout}>
          <Prose spans={block.spans} />
        </View>
      );
    case 'list':
      return (
        <Column gap="sm">
          {block.items.map((spans, index) => (
            <Row key={index} align="flex-start">
              <Text
                variant="bodyStrong"
                color="accent"
                aria-hidden={block.start === null}
                style={[styles.prose, styles.bullet]}
              >
                {block.start === null ? '•' : `${block.start + index}.`}
              </Text>
              <Prose spans={spans} />
            </Row>
          ))}
        </Column>
      );
  }
}

export function RichText({ blocks }: { blocks: Block[] }): ReactNode {
  return blocks.map((block, index) => <RichBlock key={index} block={block} />);
}

const useStyles = themedStyles(({ colors, tones }) => ({
  prose: { fontSize: 17, lineHeight: 26 },
  heading: { marginTop: SPACE.ms, marginBottom: -SPACE.sm },
  bold: { fontFamily: FONTS.bold },
  italic: { fontFamily: FONTS.italic },
  link: { color: colors.accent, textDecorationLine: 'underline' },
  bullet: { minWidth: SPACE.md, flexShrink: 0 },
  callout: { padding: SPACE.md, borderRadius: RADII.lg, backgroundColor: tones.info.wash },
}));
