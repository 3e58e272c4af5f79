import { Body, Controller, HttpCode, Ip, Post } from '@nestjs/common';
import {
  type CodeRequest,
  codeRequestSchema,
  type SignedIn,
  type TypedCode,
  typedCodeSchema,
} from '@rowan/core/sign-in';
import {
  type AuthenticatorCode,
  authenticatorCodeSchema,
  type SecondStep,
} from '@rowan/core/staff/sign-in';
import { STAFF_ROLES } from '@rowan/core/roles';
import { Allow, type Caller, Public, Who } from '../access/allow';
import { StaffSignInService } from './staff-sign-in.service';

@Controller('staff/auth')
export class StaffSignInController {
  constructor(private readonly signIn: StaffSignInService) {}

  @Post('request')
  @Public()
  @HttpCode(204)
  request(
    @Body({ schema: codeRequestSchema }) { email }: CodeRequest,
    @Ip() ip: string,
  ): Promise<void> {
    return this.signIn.sendCode(email, ip);
  }

  @Post('verify')
  @Public()
  @HttpCode(200)
  verify(@Body({ schema: typedCodeSchema }) proof: TypedCode): Promise<SecondStep> {
    return this.signIn.verifyEmail(proof);
  }

  @Post('authenticator')
  @Public()
  @HttpCode(200)
  authenticator(
    @Body({ schema: authenticatorCodeSchema }) proof: AuthenticatorCode,
  ): Promise<SignedIn> {
    return this.signIn.verifyAuthenticator(proof);
  }

  @Post('sign-out')
  @Allow(STAFF_ROLES)
  @HttpCode(204)
  signOut(@Who() member: Caller): Promise<void> {
    return this.signIn.signOut(member.tokenHash);
  }
}
