import { Body, Controller, Get, HttpCode, Post, Query } from '@nestjs/common';
import {
  type Dismissal,
  dismissalSchema,
  type LabMessageEntry,
  type LabMessageFilter,
  labMessageFilterSchema,
} from '@rowan/core/lab/held-messages';
import { Allow, type Caller, Who } from '../../access/allow';
import { IdParam } from '../../http/validation';
import { HeldMessagesService } from './held-messages.service';

@Controller('staff/lab-messages')
export class HeldMessagesController {
  constructor(private readonly messages: HeldMessagesService) {}

  @Get()
  @Allow('operations')
  list(
    @Query({ schema: labMessageFilterSchema }) filter: LabMessageFilter,
  ): Promise<LabMessageEntry[]> {
    return this.messages.list(filter);
  }

  @Post('rerun')
  @Allow('operations')
  @HttpCode(200)
  rerunHeld(@Who() member: Caller): Promise<LabMessageEntry[]> {
    return this.messages.rerunHeld(member);
  }

  @Post(':id/rerun')
  @Allow('operations')
  @HttpCode(200)
  rerun(@Who() member: Caller, @IdParam() id: string): Promise<LabMessageEntry> {
    return this.messages.rerun(member, id);
  }

  @Post(':id/dismiss')
  @Allow('operations')
  @HttpCode(200)
  dismiss(
    @Who() member: Caller,
    @IdParam() id: string,
    @Body({ schema: dismissalSchema }) { reason }: Dismissal,
  ): Promise<LabMessageEntry> {
    return this.messages.dismiss(member, id, reason);
  }
}
