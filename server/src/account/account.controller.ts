import { Controller, Delete, Get, Header, HttpCode, Post } from '@nestjs/common';
import type { Account, Device, StaffAccess } from '@rowan/core/account/account';
import { Allow, type Caller, Who } from '../access/allow';
import { IdParam } from '../http/validation';
import { AccountService } from './account.service';
import { DevicesService } from './devices.service';
import { ExportService } from './export/export.service';
import { StaffAccessService } from './staff-access.service';

@Controller('account')
export class AccountController {
  constructor(
    private readonly accounts: AccountService,
    private readonly devices: DevicesService,
    private readonly staffAccess: StaffAccessService,
    private readonly exporter: ExportService,
  ) {}

  @Get()
  @Allow('customer')
  get(@Who() customer: Caller): Promise<Account> {
    return this.accounts.get(customer.id);
  }

  @Delete()
  @Allow('customer')
  requestDeletion(@Who() customer: Caller): Promise<Account> {
    return this.accounts.requestDeletion(customer.id);
  }

  @Post('delete/cancel')
  @Allow('customer')
  @HttpCode(200)
  cancelDeletion(@Who() customer: Caller): Promise<Account> {
    return this.accounts.cancelDeletion(customer.id);
  }

  @Get('export')
  @Allow('customer')
  @Header('content-type', 'application/json; charset=utf-8')
  export(@Who() customer: Caller): Promise<string> {
    return this.exporter.asJson(customer.id);
  }

  @Get('staff-access')
  @Allow('customer')
  listStaffAccess(@Who() customer: Caller): Promise<StaffAccess[]> {
    return this.staffAccess.list(customer.id);
  }

  @Get('devices')
  @Allow('customer')
  listDevices(@Who() customer: Caller): Promise<Device[]> {
    return this.devices.list(customer);
  }

  @Post('devices/sign-out-others')
  @Allow('customer')
  @HttpCode(204)
  signOutOthers(@Who() customer: Caller): Promise<void> {
    return this.devices.signOutOthers(customer);
  }

  @Delete('devices/:id')
  @Allow('customer')
  @HttpCode(204)
  signOutDevice(@Who() customer: Caller, @IdParam() id: string): Promise<void> {
    return this.devices.signOut(customer.id, id);
  }
}
