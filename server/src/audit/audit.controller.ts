import { Controller, Get, Query } from '@nestjs/common';
import { type AuditFilter, auditFilterSchema, type AuditPage } from '@rowan/core/staff/audit-trail';
import { Allow } from '../access/allow';
import { AuditTrailService } from './audit-trail.service';

@Controller('staff/audit')
export class AuditController {
  constructor(private readonly trail: AuditTrailService) {}

  @Get()
  @Allow('admin')
  page(@Query({ schema: auditFilterSchema }) filter: AuditFilter): Promise<AuditPage> {
    return this.trail.page(filter);
  }
}
