import { Module } from '@nestjs/common';
import { AuditModule } from '../audit/audit.module';
import { SignInModule } from '../sign-in/sign-in.module';
import { ConsoleController } from './console.controller';
import { StaffSignInController } from './staff-sign-in.controller';
import { StaffSignInService } from './staff-sign-in.service';
import { StaffController } from './staff.controller';
import { StaffService } from './staff.service';

@Module({
  imports: [AuditModule, SignInModule],
  controllers: [ConsoleController, StaffController, StaffSignInController],
  providers: [StaffService, StaffSignInService],
})
export class StaffModule {}
