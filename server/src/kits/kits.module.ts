import { Module } from '@nestjs/common';
import { NotificationsModule } from '../notifications/notifications.module';
import { KitReader } from './kit-reader.service';
import { KitsService } from './kits.service';

@Module({
  imports: [NotificationsModule],
  providers: [KitsService, KitReader],
  exports: [KitsService, KitReader],
})
export class KitsModule {}
