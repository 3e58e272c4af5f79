import { Controller, Get } from '@nestjs/common';
import type { SyncVersions } from '@rowan/core/sync';
import { Allow, type Caller, Who } from '../access/allow';
import { SyncService } from './sync.service';

@Controller('sync')
export class SyncController {
  constructor(private readonly sync: SyncService) {}

  @Get()
  @Allow('customer')
  versions(@Who() customer: Caller): Promise<SyncVersions> {
    return this.sync.versions(customer.id);
  }
}
