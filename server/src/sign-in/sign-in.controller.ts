import { Body, Controller, Get, Header, HttpCode, Ip, Post, Query } from '@nestjs/common';
import {
  type CodeRequest,
  codeRequestSchema,
  type LinkToken,
  linkTokenSchema,
  type SignedIn,
  type SignInInput,
  signInSchema,
} from '@rowan/core/sign-in';
import { Allow, type Caller, Public, Who } from '../access/allow';
import { Settings } from '../platform/settings';
import { linkPage } from './link-page';
import { SignInService } from './sign-in.service';

@Controller('auth')
export class SignInController {
  constructor(
    private readonly signIn: SignInService,
    private readonly settings: Settings,
  ) {}

  @Post('request')
  @Public()
  @HttpCode(204)
  request(
    @Body({ schema: codeRequestSchema }) { email }: CodeRequest,
    @Ip() ip: string,
  ): Promise<void> {
    return this.signIn.sendCode(email, ip);
  }

  @Get('link')
  @Public()
  @Header('content-type', 'text/html; charset=utf-8')
  link(@Query({ schema: linkTokenSchema }) { token }: LinkToken): string {
    return linkPage(this.settings.appLink, token);
  }

  @Post('verify')
  @Public()
  @HttpCode(200)
  verify(@Body({ schema: signInSchema }) input: SignInInput): Promise<SignedIn> {
    return this.signIn.verify(input);
  }

  @Post('sign-out')
  @Allow('customer')
  @HttpCode(204)
  signOut(@Who() customer: Caller): Promise<void> {
    return this.signIn.signOut(customer.tokenHash);
  }
}
