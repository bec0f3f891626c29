import { Image } from 'expo-image';
import { lexer, type MarkedToken, type Token, type Tokens } from 'marked';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { radius } from '@/theme/tokens';
import { Card } from '@/ui/Card';
import { Column, Divider, Row } from '@/ui/layout';
import { Quote } from '@/ui/Quote';
import { Text } from '@/ui/Text';

import { inline } from './MarkdownInline';

const isPicture = (token: Token): token is Tokens.Image =>
  token.type === 'image' && /^https?:\/\//i.test(String(token.href));

function Picture({ image }: { image: Tokens.Image }): ReactNode {
  const [aspectRatio, setAspectRatio] = useState<number | null>(3 / 2);
  return (
    <Column gap="xs">
      {aspectRatio !== null && (
        <Image
          source={image.href}
          alt={image.text}
          style={[styles.picture, { aspectRatio }]}
          onLoad={({ source }) => setAspectRatio(source.width / source.height)}
          onError={() => setAspectRatio(null)}
        />
      )}
      <Text preset="caption" color="muted" aria-hidden={aspectRatio !== null}>
        {image.title ?? image.text}
      </Text>
    </Column>
  );
}

/** A paragraph's pictures follow its words, since a picture cannot sit inside native text. */
function Paragraph({ tokens, isQuoted }: { tokens: Token[]; isQuoted: boolean }): ReactNode {
  const words = tokens.filter((token) => !isPicture(token));
  return (
    <>
      {words.some(({ raw }) => raw.trim()) && (
        <Text selectable preset={isQuoted ? 'quote' : 'prose'}>
          {inline(words)}
        </Text>
      )}
      {tokens.filter(isPicture).map((image, index) => (
        <Picture key={index} image={image} />
      ))}
    </>
  );
}

function Table({ table }: { table: Tokens.Table }): ReactNode {
  return (
    <Card>
      {[table.header, ...table.rows].map((cells, row) => (
        <Row key={row} gap="md" align="flex-start">
          {cells.map((cell, column) => (
            <Text key={column} preset={cell.header ? 'captionStrong' : 'caption'} style={styles.cell}>
              {inline(cell.tokens)}
            </Text>
          ))}
        </Row>
      ))}
    </Card>
  );
}

function Block({ token, isQuoted }: { token: MarkedToken; isQuoted: boolean }): ReactNode {
  switch (token.type) {
    case 'space':
    case 'def':
      return null;
    case 'heading':
      return (
        <Text preset={token.depth > 2 ? 'bookTitle' : 'heading'} heading={token.depth > 2 ? 3 : 2}>
          {inline(token.tokens)}
        </Text>
      );
    case 'paragraph':
    case 'text':
      return <Paragraph tokens={token.tokens ?? [token]} isQuoted={isQuoted} />;
    case 'blockquote':
      return <Quote>{blocks(token.tokens, true)}</Quote>;
    case 'list':
      return (
        <Column role="list" gap="sm">
          {token.items.map((item, index) => (
            <Row key={index} role="listitem" gap="md" align="flex-start">
              <Text preset="prose" color="accent">
                {token.ordered ? `${Number(token.start) + index}.` : '•'}
              </Text>
              <Column gap="sm" grow>
                {blocks(item.tokens, isQuoted)}
              </Column>
            </Row>
          ))}
        </Column>
      );
    case 'table':
      return <Table table={token} />;
    case 'hr':
      return <Divider />;
    default:
      return <Text selectable>{token.type === 'code' ? token.text : token.raw.trim()}</Text>;
  }
}

function blocks(tokens: Token[], isQuoted = false): ReactNode {
  return tokens.map((token, index) => <Block key={index} token={token as MarkedToken} isQuoted={isQuoted} />);
}

/** Draws the parser's tokens as native text. No HTML is ever built, so any in the source shows as typed. */
export function Markdown({ source }: { source: string }): ReactNode {
  const tokens = useMemo(() => lexer(source), [source]);
  return <Column gap="lg">{blocks(tokens)}</Column>;
}

const styles = StyleSheet.create({ picture: { width: '100%', borderRadius: radius.md }, cell: { flex: 1 } });
