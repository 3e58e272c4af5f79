import { Module } from '@nestjs/common';
import { BillingModule } from '../billing/billing.module';
import { KitsModule } from '../kits/kits.module';
import { NotificationsModule } from '../notifications/notifications.module';
import { PlansModule } from '../plans/plans.module';
import { ProfileModule } from '../profile/profile.module';
import { ResultsModule } from '../results/results.module';
import { SignInModule } from '../sign-in/sign-in.module';
import { AccountController } from './account.controller';
import { AccountService } from './account.service';
import { DevicesService } from './devices.service';
import { AppRecords } from './export/app-records.service';
import { ExportService } from './export/export.service';
import { HealthRecords } from './export/health-records.service';
import { OrderRecords } from './export/order-records.service';
import { PurgeService } from './purge.service';
import { StaffAccessService } from './staff-access.service';

@Module({
  imports: [
    BillingModule,
    KitsModule,
    NotificationsModule,
    PlansModule,
    ProfileModule,
    ResultsModule,
    SignInModule,
  ],
  controllers: [AccountController],
  providers: [
    AccountService,
    AppRecords,
    DevicesService,
    ExportService,
    HealthRecords,
    OrderRecords,
    PurgeService,
    StaffAccessService,
  ],
})
export class AccountModule {}
