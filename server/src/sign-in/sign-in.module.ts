import { Module } from '@nestjs/common';
import { SignInCodesService } from './sign-in-codes.service';
import { SignInController } from './sign-in.controller';
import { SignInService } from './sign-in.service';

@Module({
  controllers: [SignInController],
  providers: [SignInService, SignInCodesService],
  exports: [SignInCodesService],
})
export class SignInModule {}
