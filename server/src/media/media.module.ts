import { Module } from '@nestjs/common';
import { MediaSender } from './media-sender.service';
import { MediaController } from './media.controller';
import { MediaService } from './media.service';

@Module({
  controllers: [MediaController],
  providers: [MediaService, MediaSender],
  exports: [MediaService],
})
export class MediaModule {}
