import { Controller, Get, Param, Redirect, Res } from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import { Public } from '../access/allow';
import { serverPath } from '../paths';

const BUILD = serverPath('..', 'console', 'dist');
const ASSETS = serverPath('..', 'console', 'dist', 'assets');

/** The console's files hold no data, so they are public. What they fetch is not. */
@Controller('console')
export class ConsoleController {
  @Get()
  @Public()
  @Redirect('/console/')
  addSlash(): void {}

  /** An asset's name holds a hash of its content, so it can be kept for good. */
  @Get('assets/:name')
  @Public()
  asset(@Param('name') name: string, @Res() reply: FastifyReply): FastifyReply {
    return reply.sendFile(name, ASSETS, { maxAge: '1y', immutable: true });
  }

  @Get('*')
  @Public()
  page(@Res() reply: FastifyReply): FastifyReply {
    return reply.sendFile('index.html', BUILD);
  }
}
