import { Body, Controller, Get, HttpCode, Post, Put, Query } from '@nestjs/common';
import {
  type NewPlan,
  newPlanSchema,
  type PlanOptionsQuery,
  planOptionsQuerySchema,
  type ReminderInput,
  reminderSchema,
  type Tick,
  tickSchema,
} from '@rowan/core/plans/inputs';
import type { PlanOption, PlanWithProgress } from '@rowan/core/plans/plan';
import { Allow, type Caller, Who } from '../access/allow';
import { IdParam } from '../http/validation';
import { PlanRecordsService } from './plan-records.service';
import { PlansService } from './plans.service';
import { TicksService } from './ticks.service';

@Controller('plans')
export class PlansController {
  constructor(
    private readonly plans: PlansService,
    private readonly records: PlanRecordsService,
    private readonly ticks: TicksService,
  ) {}

  @Get()
  @Allow('customer')
  list(@Who() customer: Caller): Promise<PlanWithProgress[]> {
    return this.records.list(customer.id);
  }

  @Get('options')
  @Allow('customer')
  options(
    @Who() customer: Caller,
    @Query({ schema: planOptionsQuerySchema }) query: PlanOptionsQuery,
  ): Promise<PlanOption[]> {
    return this.plans.options(customer.id, query.resultSetId);
  }

  @Post()
  @Allow('customer')
  start(
    @Who() customer: Caller,
    @Body({ schema: newPlanSchema }) input: NewPlan,
  ): Promise<PlanWithProgress> {
    return this.plans.start(customer.id, input);
  }

  @Post(':id/pause')
  @HttpCode(200)
  @Allow('customer')
  pause(@Who() customer: Caller, @IdParam() id: string): Promise<PlanWithProgress> {
    return this.plans.pause(customer.id, id);
  }

  @Post(':id/resume')
  @HttpCode(200)
  @Allow('customer')
  resume(@Who() customer: Caller, @IdParam() id: string): Promise<PlanWithProgress> {
    return this.plans.resume(customer.id, id);
  }

  @Post(':id/end')
  @HttpCode(200)
  @Allow('customer')
  end(@Who() customer: Caller, @IdParam() id: string): Promise<PlanWithProgress> {
    return this.plans.end(customer.id, id);
  }

  @Put(':id/reminder')
  @Allow('customer')
  setReminder(
    @Who() customer: Caller,
    @IdParam() id: string,
    @Body({ schema: reminderSchema }) input: ReminderInput,
  ): Promise<PlanWithProgress> {
    return this.plans.setReminder(customer.id, id, input.reminderTime);
  }

  @Post(':id/completions')
  @Allow('customer')
  tick(
    @Who() customer: Caller,
    @IdParam() id: string,
    @Body({ schema: tickSchema }) tick: Tick,
  ): Promise<PlanWithProgress> {
    return this.ticks.record(customer.id, id, tick, true);
  }

  @Post(':id/completions/undo')
  @HttpCode(200)
  @Allow('customer')
  undo(
    @Who() customer: Caller,
    @IdParam() id: string,
    @Body({ schema: tickSchema }) tick: Tick,
  ): Promise<PlanWithProgress> {
    return this.ticks.record(customer.id, id, tick, false);
  }
}
