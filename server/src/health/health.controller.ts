import { Controller, Get } from '@nestjs/common';
import { sql } from 'drizzle-orm';
import { Public } from '../access/allow';
import { Database } from '../database/database';
import { unavailable } from '../http/api-error';

@Controller('health')
export class HealthController {
  constructor(private readonly db: Database) {}

  @Get('live')
  @Public()
  live(): { status: string } {
    return { status: 'live' };
  }

  @Get('ready')
  @Public()
  async ready(): Promise<{ status: string }> {
    await this.db.execute(sql`select`).catch(() => {
      throw unavailable('not_ready', 'The database cannot be reached.');
    });
    return { status: 'ready' };
  }
}
