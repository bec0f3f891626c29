import { decode } from 'html-entities';
import type { MarkedToken, Token } from 'marked';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { webLink } from '@/api/config';
import { fonts } from '@/platform/fonts';
import { anchorProps } from '@/ui/anchor';
import { Span } from '@/ui/Text';

/** Where a link leads, or null for one that is not safe to follow. */
function safeTarget(href: string): string | null {
  const home = webLink('/');
  const target = href.startsWith(home) ? href.slice(home.length - 1) : href;
  return /^(\/(?![/\\\s])|https?:\/\/|mailto:|tel:)/i.test(target) ? target : null;
}

function Piece({ token }: { token: MarkedToken }): ReactNode {
  switch (token.type) {
    case 'strong':
    case 'em':
    case 'del':
      return <Span style={styles[token.type]}>{inline(token.tokens)}</Span>;
    case 'link': {
      const to = safeTarget(decode(token.href));
      if (!to) return inline(token.tokens);
      return (
        <Span {...anchorProps(to)} color="accent" style={styles.link}>
          {inline(token.tokens)}
        </Span>
      );
    }
    case 'codespan':
      return <Span style={styles.code}>{token.text}</Span>;
    case 'br':
      return '\n';
    case 'text':
      return token.tokens ? inline(token.tokens) : decode(token.text).replaceAll('\n', ' ');
    case 'escape':
    case 'image':
      return token.text;
    default:
      return token.raw;
  }
}

export function inline(tokens: Token[]): ReactNode {
  return tokens.map((token, index) => <Piece key={index} token={token as MarkedToken} />);
}

const styles = StyleSheet.create({
  strong: fonts.serifBold,
  em: fonts.serifItalic,
  code: fonts.sans,
  del: { textDecorationLine: 'line-through' },
  link: { textDecorationLine: 'underline' },
});
