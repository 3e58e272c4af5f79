import { Injectable } from '@nestjs/common';
import type { LabMessageStatus } from '@rowan/core/lab/intake';
import { and, eq } from 'drizzle-orm';
import type { Transaction } from '../database/database';
import { StaffAlertsService } from '../notifications/staff-alerts.service';
import { labMessages } from './lab.tables';

const SAME_DAY_FOR_GP = {
  subject: 'Urgent: a same-day value is outside the review queue',
  text: 'A lab has sent a value that needs a call today, and it cannot go to review yet. Open Urgent lab values in the Rowan console.',
};

const SAME_DAY_FOR_OPERATIONS = {
  subject: 'Urgent: a lab message with a same-day value is stuck',
  text: 'The GPs have been told. It is first under Lab messages in the Rowan console: please clear it, or call the lab now.',
};

const FIRST_HELD = {
  subject: 'A lab message is held',
  text: 'A lab sent results that could not be applied. Open Lab messages in the Rowan console to see why. You will not be emailed about this lab again until its held messages are cleared, unless one is urgent.',
};

@Injectable()
export class LabAlertsService {
  constructor(private readonly alerts: StaffAlertsService) {}

  async sameDay(tx: Transaction, status: LabMessageStatus): Promise<void> {
    await this.alerts.alert(tx, 'gp', SAME_DAY_FOR_GP);
    if (status !== 'applied') await this.alerts.alert(tx, 'operations', SAME_DAY_FOR_OPERATIONS);
  }

  /** Call it before the held message is stored. A broken feed then sends one email, not hundreds. */
  async held(tx: Transaction, labId: string): Promise<void> {
    const [earlier] = await tx
      .select({ id: labMessages.id })
      .from(labMessages)
      .where(and(eq(labMessages.status, 'held'), eq(labMessages.labId, labId)))
      .limit(1);
    if (!earlier) await this.alerts.alert(tx, 'operations', FIRST_HELD);
  }
}
