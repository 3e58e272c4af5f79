import { Injectable } from '@nestjs/common';
import type { Receipt } from '@rowan/core/lab/intake';
import { onlyRow } from '../database/database';
import { ApiError } from '../http/api-error';
import { Clock } from '../platform/clock';
import { IntakeService } from './intake.service';
import { readHl7 } from './readers/hl7';
import { acknowledge, type Acknowledgement } from './readers/hl7-ack';
import type { Hl7Segment } from './readers/hl7-segment';
import { HL7_TYPE, hl7TextsOf, isHl7, type LabBody, readBody } from './readers/read-body';

interface LabReply {
  status: number;
  type: string;
  body: Receipt | string;
}

function toAcknowledgement({ status, causes }: Receipt): Acknowledgement {
  return status === 'applied' || status === 'waiting'
    ? { code: 'AA', reasons: [] }
    : { code: 'AE', reasons: causes.map(({ message }) => message) };
}

/** Takes in a lab's request, and answers in the format that the lab speaks. */
@Injectable()
export class LabRepliesService {
  constructor(
    private readonly clock: Clock,
    private readonly intake: IntakeService,
  ) {}

  async replyTo(labId: string, body: LabBody): Promise<LabReply> {
    if (isHl7(body)) return this.replyToHl7(labId, body);
    const receipts = await this.intake.receive(labId, readBody(body));
    return { status: 200, type: 'application/json', body: onlyRow(receipts) };
  }

  private async replyToHl7(labId: string, body: LabBody): Promise<LabReply> {
    let headers: (Hl7Segment | null)[] = [null];
    try {
      const texts = hl7TextsOf(body);
      headers = texts.map(({ header }) => header);
      const receipts = await this.intake.receive(labId, texts.map(readHl7));
      return this.acknowledgeEach(200, headers, receipts.map(toAcknowledgement));
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      const refusal: Acknowledgement = { code: 'AR', reasons: [error.message] };
      return this.acknowledgeEach(
        error.status,
        headers,
        headers.map(() => refusal),
      );
    }
  }

  private acknowledgeEach(
    status: number,
    headers: (Hl7Segment | null)[],
    answers: Acknowledgement[],
  ): LabReply {
    const now = this.clock.now();
    const replies = answers.map((answer, index) =>
      acknowledge(headers[index] ?? null, answer, now),
    );
    return { status, type: `${HL7_TYPE}; charset=utf-8`, body: replies.join('') };
  }
}
