import { Module } from '@nestjs/common';
import { AuditModule } from '../audit/audit.module';
import { KitsModule } from '../kits/kits.module';
import { NotificationsModule } from '../notifications/notifications.module';
import { PlansModule } from '../plans/plans.module';
import { ProfileModule } from '../profile/profile.module';
import { CaseFilesService } from './case-files.service';
import { QueueService } from './queue.service';
import { ReleaseService } from './release.service';
import { ReviewsController } from './reviews.controller';
import { ReviewsService } from './reviews.service';
import { RevisionsService } from './revisions.service';

@Module({
  imports: [AuditModule, KitsModule, NotificationsModule, PlansModule, ProfileModule],
  controllers: [ReviewsController],
  providers: [CaseFilesService, QueueService, ReleaseService, ReviewsService, RevisionsService],
  exports: [RevisionsService],
})
export class ReviewsModule {}
