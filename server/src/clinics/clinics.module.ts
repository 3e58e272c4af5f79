import { Module } from '@nestjs/common';
import { AuditModule } from '../audit/audit.module';
import { KitsModule } from '../kits/kits.module';
import { NotificationsModule } from '../notifications/notifications.module';
import { ProfileModule } from '../profile/profile.module';
import { BookingsService } from './bookings.service';
import { CheckInService } from './check-in.service';
import { ClinicEditorService } from './clinic-editor.service';
import { ClinicsController } from './clinics.controller';
import { ClinicsService } from './clinics.service';
import { FollowUpsService } from './follow-ups.service';
import { StaffClinicsController } from './staff-clinics.controller';

@Module({
  imports: [AuditModule, KitsModule, NotificationsModule, ProfileModule],
  controllers: [ClinicsController, StaffClinicsController],
  providers: [
    ClinicsService,
    BookingsService,
    CheckInService,
    ClinicEditorService,
    FollowUpsService,
  ],
})
export class ClinicsModule {}
