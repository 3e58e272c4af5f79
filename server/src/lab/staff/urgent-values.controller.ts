import { Body, Controller, Get, HttpCode, Post } from '@nestjs/common';
import {
  type LabMessageEntry,
  type UrgentLabValues,
  type UrgentOutcome,
  urgentOutcomeSchema,
} from '@rowan/core/lab/held-messages';
import { Allow, type Caller, Who } from '../../access/allow';
import { IdParam } from '../../http/validation';
import { UrgentValuesService } from './urgent-values.service';

@Controller('staff/urgent-lab-values')
export class UrgentValuesController {
  constructor(private readonly urgentValues: UrgentValuesService) {}

  @Get()
  @Allow('gp')
  list(): Promise<LabMessageEntry[]> {
    return this.urgentValues.list();
  }

  @Get(':id')
  @Allow('gp')
  open(@Who() gp: Caller, @IdParam() id: string): Promise<UrgentLabValues> {
    return this.urgentValues.open(gp, id);
  }

  @Post(':id/outcome')
  @Allow('gp')
  @HttpCode(204)
  recordOutcome(
    @Who() gp: Caller,
    @IdParam() id: string,
    @Body({ schema: urgentOutcomeSchema }) { note }: UrgentOutcome,
  ): Promise<void> {
    return this.urgentValues.recordOutcome(gp, id, note);
  }
}
