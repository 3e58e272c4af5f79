import { Body, Controller, Headers, HttpCode, Post, Res } from '@nestjs/common';
import type { CheckedMessage } from '@rowan/core/lab/intake';
import type { FastifyReply } from 'fastify';
import { Allow, type Caller, Who } from '../access/allow';
import { FeedCheckService } from './feed-check.service';
import { LabRepliesService } from './lab-replies.service';
import { readBody, toLabBody } from './readers/read-body';

const UP_TO_2_MB = { rawBodyLimit: 2 * 1024 * 1024 };

@Controller('lab/results')
export class LabController {
  constructor(
    private readonly replies: LabRepliesService,
    private readonly feedCheck: FeedCheckService,
  ) {}

  @Post()
  @Allow('lab', UP_TO_2_MB)
  async receive(
    @Who() lab: Caller,
    @Res() reply: FastifyReply,
    @Body() bytes?: Buffer,
    @Headers('content-type') contentType?: string,
  ): Promise<void> {
    const { status, type, body } = await this.replies.replyTo(
      lab.id,
      toLabBody(bytes, contentType),
    );
    await reply.status(status).type(type).send(body);
  }

  @Post('check')
  @HttpCode(200)
  @Allow('lab', UP_TO_2_MB)
  check(
    @Who() lab: Caller,
    @Body() bytes?: Buffer,
    @Headers('content-type') contentType?: string,
  ): Promise<CheckedMessage> {
    return this.feedCheck.check(lab.id, readBody(toLabBody(bytes, contentType)));
  }
}
