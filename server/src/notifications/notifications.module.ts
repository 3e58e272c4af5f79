import { Module } from '@nestjs/common';
import { EmailChannelService } from './email-channel.service';
import { NotificationsController } from './notifications.controller';
import { NotificationsService } from './notifications.service';
import { PreferencesService } from './preferences.service';
import { PushChannelService } from './push-channel.service';
import { StaffAlertsService } from './staff-alerts.service';

@Module({
  controllers: [NotificationsController],
  providers: [
    NotificationsService,
    PreferencesService,
    EmailChannelService,
    PushChannelService,
    StaffAlertsService,
  ],
  exports: [NotificationsService, PreferencesService, StaffAlertsService],
})
export class NotificationsModule {}
