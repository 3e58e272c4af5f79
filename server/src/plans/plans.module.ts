import { Module } from '@nestjs/common';
import { NotificationsModule } from '../notifications/notifications.module';
import { ProfileModule } from '../profile/profile.module';
import { ResultsModule } from '../results/results.module';
import { PlanRecordsService } from './plan-records.service';
import { PlanSafetyService } from './plan-safety.service';
import { PlansController } from './plans.controller';
import { PlansService } from './plans.service';
import { RemindersService } from './reminders.service';
import { TicksService } from './ticks.service';

@Module({
  imports: [NotificationsModule, ProfileModule, ResultsModule],
  controllers: [PlansController],
  providers: [PlanRecordsService, PlanSafetyService, PlansService, RemindersService, TicksService],
  exports: [PlanRecordsService, PlanSafetyService],
})
export class PlansModule {}
