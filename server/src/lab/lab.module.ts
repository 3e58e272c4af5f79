import { Module } from '@nestjs/common';
import { AuditModule } from '../audit/audit.module';
import { KitsModule } from '../kits/kits.module';
import { NotificationsModule } from '../notifications/notifications.module';
import { ProfileModule } from '../profile/profile.module';
import { ReviewsModule } from '../reviews/reviews.module';
import { FeedCheckService } from './feed-check.service';
import { IntakeService } from './intake.service';
import { LabAlertsService } from './lab-alerts.service';
import { LabRecordsService } from './lab-records.service';
import { LabRepliesService } from './lab-replies.service';
import { LabController } from './lab.controller';
import { MessageRunnerService } from './message-runner.service';
import { RequestsController } from './requests.controller';
import { RequestsService } from './requests.service';
import { CodeMapsController } from './staff/code-maps.controller';
import { CodeMapsService } from './staff/code-maps.service';
import { HeldMessagesController } from './staff/held-messages.controller';
import { HeldMessagesService } from './staff/held-messages.service';
import { StoredMessagesService } from './staff/stored-messages.service';
import { UrgentValuesController } from './staff/urgent-values.controller';
import { UrgentValuesService } from './staff/urgent-values.service';

@Module({
  imports: [AuditModule, KitsModule, NotificationsModule, ProfileModule, ReviewsModule],
  controllers: [
    LabController,
    RequestsController,
    CodeMapsController,
    HeldMessagesController,
    UrgentValuesController,
  ],
  providers: [
    CodeMapsService,
    FeedCheckService,
    HeldMessagesService,
    IntakeService,
    LabAlertsService,
    LabRecordsService,
    LabRepliesService,
    MessageRunnerService,
    RequestsService,
    StoredMessagesService,
    UrgentValuesService,
  ],
  exports: [IntakeService],
})
export class LabModule {}
