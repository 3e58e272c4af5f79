import { Body, Controller, Delete, Get, Post } from '@nestjs/common';
import {
  type NewPartner,
  newPartnerSchema,
  type Partner,
  type PartnerWithKey,
} from '@rowan/core/lab/partners';
import { Allow, type Caller, Who } from '../access/allow';
import { IdParam } from '../http/validation';
import { PartnersService } from './partners.service';

@Controller('staff/partners')
export class PartnersController {
  constructor(private readonly partners: PartnersService) {}

  @Get()
  @Allow('operations')
  list(): Promise<Partner[]> {
    return this.partners.list();
  }

  @Post()
  @Allow('operations')
  add(
    @Who() member: Caller,
    @Body({ schema: newPartnerSchema }) partner: NewPartner,
  ): Promise<PartnerWithKey> {
    return this.partners.add(member, partner);
  }

  @Post(':id/key')
  @Allow('operations')
  replaceKey(@Who() member: Caller, @IdParam() id: string): Promise<PartnerWithKey> {
    return this.partners.replaceKey(member, id);
  }

  @Delete(':id/key')
  @Allow('operations')
  disableKey(@Who() member: Caller, @IdParam() id: string): Promise<Partner> {
    return this.partners.disableKey(member, id);
  }
}
