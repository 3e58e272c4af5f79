import { escapeForRegExp, type HL7Node, Message, Segment } from 'node-hl7-client';
import { invalidField } from '../../http/api-error';

const MOST_PARTS = 2000;
const EXPLICIT_NULL = '""';
const LINE_BREAK = /\\\.(br|sp\d*)\\/g;
const HEADER = /^MSH([!-/:-@[-`{-~]{5})/;

/** One line of a message. Fields count from 1, as the standard numbers them. */
export class Hl7Segment {
  readonly name: string;
  private readonly segment: Segment;

  constructor(
    private readonly encoding: Message,
    line: string,
  ) {
    this.segment = new Segment(encoding, line);
    this.name = this.segment.get(0).toRaw();
  }

  /** All of a field, delimiters included, so that "5&2" is never taken for 5. */
  text(field: number): string | null {
    const repeats = this.repeats(field).flatMap((repeat) => this.textOf(repeat) ?? []);
    return repeats.join('\n') || null;
  }

  /** The components of each repeat that has any. */
  components(field: number): (string | null)[][] {
    return this.repeats(field)
      .map((repeat) => repeat.toArray().map((component) => this.textOf(component)))
      .filter((components) => components.some(Boolean));
  }

  first(field: number): string | null {
    return this.components(field)[0]?.[0] ?? null;
  }

  /** The first subcomponent of each component, which is where a pair of identifiers has its IDs. */
  identifiers(field: number): (string | null)[] {
    const components = this.repeats(field).flatMap((repeat) => repeat.toArray());
    return components.map((component) => this.textOf(component.toArray()[0]));
  }

  private repeats(field: number): HL7Node[] {
    // MSH-1 is the delimiter itself, which puts that segment's other fields one place earlier.
    return this.segment.get(this.name === 'MSH' ? field - 1 : field).toArray();
  }

  private textOf(node: HL7Node | undefined): string | null {
    const raw = node?.toRaw() ?? '';
    if (raw.trim() === '' || raw === EXPLICIT_NULL) return null;
    try {
      return this.encoding.unescape(raw).replace(LINE_BREAK, '\n');
    } catch {
      // The parser throws on what only looks like a hexadecimal escape, as in C:\Xray\.
      return raw;
    }
  }
}

/**
 * The parser is handed one line at a time. Given a whole message, it takes "MSH|" anywhere in the
 * text, as in a lab called LMSH, for the start of another.
 */
export function segmentParser(header: string): (line: string) => Hl7Segment {
  const [start, delimiters = ''] = HEADER.exec(header) ?? [];
  if (new Set(delimiters).size < 5) {
    throw invalidField('body', 'An HL7 message starts with MSH and five different delimiters.');
  }
  const encoding = new Message({ text: start });
  const delimiter = new RegExp(
    `[${escapeForRegExp(delimiters.slice(0, 3) + delimiters.slice(4))}]`,
  );
  return (line) => {
    if (line.split(delimiter, MOST_PARTS + 1).length > MOST_PARTS) {
      throw invalidField('body', `A segment has more than ${MOST_PARTS} fields and components.`);
    }
    return new Hl7Segment(encoding, line);
  };
}
