import { Module } from '@nestjs/common';
import { KitsModule } from '../kits/kits.module';
import { NotificationsModule } from '../notifications/notifications.module';
import { ProfileModule } from '../profile/profile.module';
import { ReviewsModule } from '../reviews/reviews.module';
import { FeedCheckService } from './feed-check.service';
import { IntakeService } from './intake.service';
import { LabRecordsService } from './lab-records.service';
import { LabRepliesService } from './lab-replies.service';
import { LabController } from './lab.controller';
import { MessageRunnerService } from './message-runner.service';

@Module({
  imports: [KitsModule, NotificationsModule, ProfileModule, ReviewsModule],
  controllers: [LabController],
  providers: [
    FeedCheckService,
    IntakeService,
    LabRecordsService,
    LabRepliesService,
    MessageRunnerService,
  ],
})
export class LabModule {}
