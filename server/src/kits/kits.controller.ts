import { Body, Controller, Get, HttpCode, Patch, Post } from '@nestjs/common';
import {
  type KitUpdate,
  kitUpdateSchema,
  type ReplacementInput,
  replacementSchema,
} from '@rowan/core/kits/inputs';
import type { Kit } from '@rowan/core/kits/kit';
import { Allow, type Caller, Who } from '../access/allow';
import { KitIdParam } from './kit-id-param';
import { KitReader } from './kit-reader.service';
import { ReplacementsService } from './replacements.service';
import { SamplesService } from './samples.service';

@Controller('kits')
export class KitsController {
  constructor(
    private readonly reader: KitReader,
    private readonly samples: SamplesService,
    private readonly replacements: ReplacementsService,
  ) {}

  @Get()
  @Allow('customer')
  list(@Who() customer: Caller): Promise<Kit[]> {
    return this.reader.list(customer.id);
  }

  @Get(':id')
  @Allow('customer')
  get(@Who() customer: Caller, @KitIdParam() id: string): Promise<Kit> {
    return this.reader.get(customer.id, id);
  }

  @Patch(':id')
  @Allow('customer')
  update(
    @Who() customer: Caller,
    @KitIdParam() id: string,
    @Body({ schema: kitUpdateSchema }) update: KitUpdate,
  ): Promise<Kit> {
    return this.samples.record(customer.id, id, update);
  }

  @Post(':id/lost')
  @HttpCode(200)
  @Allow('customer')
  reportLost(@Who() customer: Caller, @KitIdParam() id: string): Promise<Kit> {
    return this.replacements.reportLost(customer.id, id);
  }

  @Post(':id/replacement')
  @Allow('customer')
  replace(
    @Who() customer: Caller,
    @KitIdParam() id: string,
    @Body({ schema: replacementSchema }) input: ReplacementInput,
  ): Promise<Kit> {
    return this.replacements.replace(customer.id, id, input);
  }
}
