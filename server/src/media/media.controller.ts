import { Body, Controller, Get, Param, Post, Res } from '@nestjs/common';
import { MEDIA_RULES, type Upload } from '@rowan/core/content/media';
import type { FastifyReply } from 'fastify';
import { Allow, Public } from '../access/allow';
import { MediaSender } from './media-sender.service';
import { MediaService } from './media.service';

@Controller()
export class MediaController {
  constructor(
    private readonly media: MediaService,
    private readonly sender: MediaSender,
  ) {}

  /** Asked for with no session, so nothing ties a download to a customer. */
  @Get('media/:name')
  @Public()
  async download(@Param('name') name: string, @Res() reply: FastifyReply): Promise<void> {
    await this.sender.send(name, reply);
  }

  @Post('staff/media/image')
  @Allow('editor', { rawBodyLimit: MEDIA_RULES.image.maxBytes })
  uploadImage(@Body() bytes?: Buffer): Promise<Upload> {
    return this.media.upload('image', bytes);
  }

  @Post('staff/media/audio')
  @Allow('editor', { rawBodyLimit: MEDIA_RULES.audio.maxBytes })
  uploadAudio(@Body() bytes?: Buffer): Promise<Upload> {
    return this.media.upload('audio', bytes);
  }
}
