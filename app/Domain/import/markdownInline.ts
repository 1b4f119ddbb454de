import { decodeHTMLStrict } from 'entities/decode';
import { Lexer, type MarkedToken, type Token } from 'marked';

// The inline lexer takes quadratic time on unbalanced markup, so longer text is kept as written.
const MAX_INLINE_LENGTH = 2000;
const MARKUP_PATTERN = /[\\`*_~[<&]/;

interface InlineText {
  text: string;
  /** The target of each link or image whose text does not already show it. */
  urls: string[];
}

export function removeInlineMarkup(markdown: string): InlineText {
  const isLiteral = markdown.length > MAX_INLINE_LENGTH || !MARKUP_PATTERN.test(markdown);
  if (isLiteral) return { text: markdown, urls: [] };
  const urls: string[] = [];

  function getTokenText(token: MarkedToken): string {
    switch (token.type) {
      case 'link':
      case 'image':
        if (token.text === '' || !token.href.endsWith(token.text)) urls.push(token.href);
        return token.type === 'link' ? joinTokens(token.tokens) : token.text;
      case 'strong':
      case 'em':
      case 'del':
        return joinTokens(token.tokens);
      case 'codespan':
      case 'escape':
        return token.text;
      default:
        return decodeHTMLStrict(token.raw);
    }
  }

  function joinTokens(tokens: Token[]): string {
    return (tokens as MarkedToken[]).map(getTokenText).join('');
  }

  return { text: joinTokens(Lexer.lexInline(markdown)), urls };
}
