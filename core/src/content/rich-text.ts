/** A run of text in one style. It is only ever drawn as text. */
export interface Span {
  text: string;
  bold?: boolean;
  italic?: boolean;
  /** Always an https address. */
  href?: string;
}

export type Block =
  | { kind: 'heading' | 'paragraph' | 'callout'; spans: Span[] }
  /** `start` is the first item's number, or null for bullets. */
  | { kind: 'list'; start: number | null; items: Span[][] };
