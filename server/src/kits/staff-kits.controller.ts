import { Controller, Get, HttpCode, Post } from '@nestjs/common';
import type { OverdueKit } from '@rowan/core/kits/delays';
import { Allow, type Caller, Who } from '../access/allow';
import { KitIdParam } from './kit-id-param';
import { OverdueKitsService } from './overdue-kits.service';
import { ReplacementsService } from './replacements.service';

@Controller('staff/kits')
export class StaffKitsController {
  constructor(
    private readonly overdue: OverdueKitsService,
    private readonly replacements: ReplacementsService,
  ) {}

  @Get('overdue')
  @Allow('operations')
  listOverdue(): Promise<OverdueKit[]> {
    return this.overdue.list();
  }

  @Post(':id/lost')
  @HttpCode(204)
  @Allow('operations')
  declareLost(@Who() member: Caller, @KitIdParam() id: string): Promise<void> {
    return this.replacements.declareLost(member, id);
  }
}
