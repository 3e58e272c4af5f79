import { Body, Controller, Delete, Get, Patch, Post } from '@nestjs/common';
import { STAFF_ROLES } from '@rowan/core/roles';
import {
  type NewStaff,
  newStaffSchema,
  type StaffChange,
  staffChangeSchema,
  type StaffMember,
} from '@rowan/core/staff/staff';
import { Allow, type Caller, Who } from '../access/allow';
import { IdParam } from '../http/validation';
import { StaffService } from './staff.service';

@Controller('staff')
export class StaffController {
  constructor(private readonly staff: StaffService) {}

  @Get('me')
  @Allow(STAFF_ROLES)
  me(@Who() member: Caller): Promise<StaffMember> {
    return this.staff.get(member.id);
  }

  @Get('members')
  @Allow('admin')
  list(): Promise<StaffMember[]> {
    return this.staff.list();
  }

  @Post('members')
  @Allow('admin')
  add(
    @Who() admin: Caller,
    @Body({ schema: newStaffSchema }) member: NewStaff,
  ): Promise<StaffMember> {
    return this.staff.add(admin, member);
  }

  @Patch('members/:id')
  @Allow('admin')
  change(
    @Who() admin: Caller,
    @IdParam() id: string,
    @Body({ schema: staffChangeSchema }) change: StaffChange,
  ): Promise<StaffMember> {
    return this.staff.change(admin, id, change);
  }

  @Delete('members/:id/authenticator')
  @Allow('admin')
  resetAuthenticator(@Who() admin: Caller, @IdParam() id: string): Promise<StaffMember> {
    return this.staff.resetAuthenticator(admin, id);
  }
}
