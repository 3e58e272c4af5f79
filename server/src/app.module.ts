import { Module } from '@nestjs/common';
import { AccessService } from './access/access.service';
import { AccountModule } from './account/account.module';
import { BillingModule } from './billing/billing.module';
import { ClinicsModule } from './clinics/clinics.module';
import { ContentModule } from './content/content.module';
import { EncryptionModule } from './encryption/encryption.module';
import { HealthController } from './health/health.controller';
import { KitRoutesModule } from './kits/kit-routes.module';
import { LabModule } from './lab/lab.module';
import { NotificationsModule } from './notifications/notifications.module';
import { PartnersModule } from './partners/partners.module';
import { PlansModule } from './plans/plans.module';
import { ProfileModule } from './profile/profile.module';
import { ResultsModule } from './results/results.module';
import { ReviewsModule } from './reviews/reviews.module';
import { SignInModule } from './sign-in/sign-in.module';
import { StaffModule } from './staff/staff.module';
import { SyncModule } from './sync/sync.module';

@Module({
  imports: [
    EncryptionModule,
    BillingModule,
    SignInModule,
    ProfileModule,
    KitRoutesModule,
    LabModule,
    PartnersModule,
    ReviewsModule,
    ResultsModule,
    PlansModule,
    StaffModule,
    ContentModule,
    SyncModule,
    NotificationsModule,
    ClinicsModule,
    AccountModule,
  ],
  controllers: [HealthController],
  providers: [AccessService],
})
export class AppModule {}
