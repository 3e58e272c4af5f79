import { TZDate } from '@date-fns/tz';
import { type Instant, LONDON } from '@rowan/core/calendar';
import { invalidField } from '../../http/api-error';
import { codesOf, readObservation } from './hl7-observation';
import type { Hl7Segment } from './hl7-segment';
import type { Hl7Text } from './hl7-text';
import { joinNotes, type LabMessage, type LabOrder, present } from './message';

/** Segments that a result message may carry and that say nothing about a result. */
const PASSED_OVER =
  /^(Z\w\w|SFT|UAC|ARV|EVN|PD1|PRT|OH\d|NK1|PV\d|IN\d|GT1|DG1|AL1|ROL|TXA|TQ\d|CTD|CTI|FT1|SAC|TCD|SID)$/;

const TIMESTAMP = /^(\d{4})(\d\d)(\d\d)(\d\d)?(\d\d)?(\d\d)?(?:\.\d+)?([+-][01]\d[0-5]\d)?$/;

/** A time with no offset is the sender's own, and Rowan's labs are in the UK. */
function toInstant(timestamp: string | null): Instant | null {
  const match = TIMESTAMP.exec(timestamp?.trim() ?? '');
  if (!match) return null;
  const part = (place: number): number => Number(match[place] ?? 0);
  const zone = match[7] ?? LONDON;
  const moment = new TZDate(part(1), part(2) - 1, part(3), part(4), part(5), part(6), zone);
  return new Date(+moment).toJSON();
}

/** HL7 nests by position alone: each segment belongs to the patient and the order above it. */
class Orders {
  readonly all: LabOrder[] = [];
  private patients: string[] = [];
  private control: Hl7Segment | null = null;
  private open: LabOrder | null = null;
  private patientNote = { note: '' };
  private noted = this.patientNote;

  constructor(private readonly sentAt: Instant | null) {}

  /** Gives false for a segment that has no place in a result message. */
  take(segment: Hl7Segment): boolean {
    if (segment.name === 'PID') this.startPatient(segment);
    else if (segment.name === 'ORC') this.startControl(segment);
    else if (segment.name === 'OBR') this.startOrder(segment);
    else if (segment.name === 'OBX') this.addObservation(segment);
    else if (segment.name === 'SPM') this.addSample(segment);
    else if (segment.name === 'NTE') this.addNote(segment.text(3));
    else return PASSED_OVER.test(segment.name);
    return true;
  }

  private startPatient(pid: Hl7Segment): void {
    this.patients = [[2, 3, 5, 7].map((field) => pid.text(field)).join('|')];
    this.control = this.open = null;
    this.noted = this.patientNote = { note: '' };
  }

  private startControl(orc: Hl7Segment): void {
    this.control = orc;
    this.open = null;
  }

  private startOrder(obr?: Hl7Segment): LabOrder {
    const orc = this.control;
    const order = {
      ids: present([obr?.first(2), obr?.first(3), orc?.first(2), orc?.first(3), orc?.first(4)]),
      patients: this.patients,
      codes: obr ? codesOf(obr, 4) : [],
      status: obr?.first(25) ?? null,
      isSampleRejected: false,
      issuedAt: toInstant(obr?.first(22) ?? null) ?? this.sentAt,
      note: this.patientNote.note,
      observations: [],
    };
    this.all.push(order);
    this.control = null;
    this.noted = this.open = order;
    return order;
  }

  private addObservation(obx: Hl7Segment): void {
    const observation = readObservation(obx);
    (this.open ?? this.startOrder()).observations.push(observation);
    this.noted = observation;
  }

  private addSample(spm: Hl7Segment): void {
    const order = this.open ?? this.startOrder();
    const [rejections, conditions] = [spm.components(21), spm.components(24)];
    order.ids.push(...present(spm.identifiers(2).slice(0, 2)));
    order.isSampleRejected ||= rejections.length > 0;
    this.noted = order;
    for (const [code, text] of rejections) this.addNote(`Sample rejected: ${text ?? code}.`);
    for (const [code, text] of conditions) this.addNote(`Sample condition: ${text ?? code}.`);
  }

  private addNote(text: string | null): void {
    this.noted.note = joinNotes([this.noted.note, text]);
  }
}

export function readHl7({ header, lines, parse, original }: Hl7Text): LabMessage {
  if (header.first(9)?.trim().toUpperCase() !== 'ORU') {
    throw invalidField('MSH-9', 'Only result messages (ORU) can be sent here. Check MSH-9.');
  }
  const orders = new Orders(toInstant(header.first(7)));
  const damage: string[] = [];
  for (const [index, line] of lines.entries()) {
    if (!orders.take(parse(line))) damage.push(`Line ${index + 2} is not a segment of a result.`);
  }
  const messageId = header.text(10)?.trim() ?? null;
  return { format: 'hl7v2', messageId, orders: orders.all, damage, original };
}
