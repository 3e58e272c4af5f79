import { Module } from '@nestjs/common';
import { AuditModule } from '../audit/audit.module';
import { LabModule } from '../lab/lab.module';
import { NotificationsModule } from '../notifications/notifications.module';
import { ReviewsModule } from '../reviews/reviews.module';
import { KitEventsService } from './kit-events.service';
import { KitsController } from './kits.controller';
import { KitsModule } from './kits.module';
import { OverdueKitsService } from './overdue-kits.service';
import { PartnerKitsController } from './partner-kits.controller';
import { ReplacementsService } from './replacements.service';
import { SamplesService } from './samples.service';
import { ShipmentsService } from './shipments.service';
import { StaffKitsController } from './staff-kits.controller';

/** Apart from KitsModule because these routes call on labs and reviews, which build on kits. */
@Module({
  imports: [KitsModule, NotificationsModule, AuditModule, LabModule, ReviewsModule],
  controllers: [KitsController, PartnerKitsController, StaffKitsController],
  providers: [
    SamplesService,
    KitEventsService,
    ReplacementsService,
    ShipmentsService,
    OverdueKitsService,
  ],
})
export class KitRoutesModule {}
