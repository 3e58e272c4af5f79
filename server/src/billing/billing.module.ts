import { Module } from '@nestjs/common';
import { KitsModule } from '../kits/kits.module';
import { NotificationsModule } from '../notifications/notifications.module';
import { ProfileModule } from '../profile/profile.module';
import { BillingSweep } from './billing-sweep.service';
import { BillingController } from './billing.controller';
import { Ledger } from './ledger.service';
import { OrdersService } from './orders.service';
import { RefundsService } from './refunds.service';
import { RenewalsService } from './renewals.service';
import { SubscriptionRecords } from './subscription-records.service';
import { SubscriptionService } from './subscription.service';

@Module({
  imports: [KitsModule, NotificationsModule, ProfileModule],
  controllers: [BillingController],
  providers: [
    BillingSweep,
    Ledger,
    OrdersService,
    RefundsService,
    RenewalsService,
    SubscriptionRecords,
    SubscriptionService,
  ],
  exports: [Ledger, SubscriptionRecords, SubscriptionService],
})
export class BillingModule {}
