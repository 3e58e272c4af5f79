import { invalidField } from '../../http/api-error';
import { type Hl7Segment, segmentParser } from './hl7-segment';
import { MOST_MESSAGES } from './message';

export interface Hl7Text {
  header: Hl7Segment;
  /** Left as text until each is needed, because a parsed segment takes far more memory. */
  lines: string[];
  parse(line: string): Hl7Segment;
  original: string;
}

const MOST_SEGMENTS = 25_000;
// eslint-disable-next-line no-control-regex -- MLLP frames a message with these two characters.
const LINE_END = /[\r\n\x0b\x1c]+/;
const BATCH_ENVELOPE = /^(FHS|BHS|BTS|FTS)(\W|$)/;

function linesOf(bytes: Buffer, charset: string): string[] {
  return decode(bytes, charset)
    .split(LINE_END)
    .map((line) => line.trim())
    .filter((line) => line !== '' && !BATCH_ENVELOPE.test(line));
}

function decode(bytes: Buffer, charset: string): string {
  try {
    return new TextDecoder(charset).decode(bytes);
  } catch {
    throw invalidField('body', 'The character set is not one that Rowan reads. Use UTF-8.');
  }
}

function toText(original: string): Hl7Text {
  const [firstLine = '', ...lines] = original.split('\r');
  const parse = segmentParser(firstLine);
  return { header: parse(firstLine), lines, parse, original };
}

/** MSH-18 is itself ASCII, so it can be read before the character set is known. */
function declaredCharset(bytes: Buffer): string {
  const { header } = toText(linesOf(bytes, 'utf-8')[0] ?? '');
  const part = header.first(18)?.match(/8859\D(\d+)/)?.[1];
  const hasByteOrderMark = bytes.toString('utf8', 0, 3) === '\uFEFF';
  return part && !hasByteOrderMark ? `iso-8859-${part}` : 'utf-8';
}

/** Each message in a body, which may hold one, several or a batch. */
export function splitHl7(bytes: Buffer, charset = declaredCharset(bytes)): Hl7Text[] {
  const lines = linesOf(bytes, charset);
  const messages = lines.join('\r').split(/\r(?=MSH)/);
  if (messages.length > MOST_MESSAGES || lines.length > MOST_SEGMENTS) {
    throw invalidField(
      'body',
      `Send no more than ${MOST_MESSAGES} messages or ${MOST_SEGMENTS} segments at a time.`,
    );
  }
  return messages.map(toText);
}
