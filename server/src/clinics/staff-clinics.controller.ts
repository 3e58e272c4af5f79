import { Body, Controller, Get, HttpCode, Post, Put } from '@nestjs/common';
import type { Arrival, ClinicBooking } from '@rowan/core/clinics/booking';
import { type CheckIn, checkInSchema } from '@rowan/core/clinics/booking-code';
import {
  type ClinicChange,
  clinicChangeSchema,
  type ClinicDetails,
  clinicDetailsSchema,
  type ManagedClinic,
} from '@rowan/core/clinics/clinic';
import { Allow, type Caller, Who } from '../access/allow';
import { IdParam } from '../http/validation';
import { CheckInService } from './check-in.service';
import { ClinicEditorService } from './clinic-editor.service';
import { ClinicsService } from './clinics.service';

@Controller('staff')
export class StaffClinicsController {
  constructor(
    private readonly clinics: ClinicsService,
    private readonly editor: ClinicEditorService,
    private readonly desk: CheckInService,
  ) {}

  @Get('clinics')
  @Allow('operations')
  list(): Promise<ManagedClinic[]> {
    return this.clinics.all();
  }

  @Get('clinics/:id')
  @Allow('operations')
  get(@IdParam() id: string): Promise<ManagedClinic> {
    return this.clinics.get(id);
  }

  @Post('clinics')
  @Allow('operations')
  add(
    @Who() member: Caller,
    @Body({ schema: clinicDetailsSchema }) details: ClinicDetails,
  ): Promise<ManagedClinic> {
    return this.editor.add(member, details);
  }

  @Put('clinics/:id')
  @Allow('operations')
  change(
    @Who() member: Caller,
    @IdParam() id: string,
    @Body({ schema: clinicChangeSchema }) change: ClinicChange,
  ): Promise<ManagedClinic> {
    return this.editor.change(member, id, change);
  }

  @Post('bookings/look-up')
  @Allow('operations')
  @HttpCode(200)
  lookUp(
    @Who() member: Caller,
    @Body({ schema: checkInSchema }) { code }: CheckIn,
  ): Promise<Arrival> {
    return this.desk.lookUp(member, code);
  }

  @Post('bookings/check-in')
  @Allow('operations')
  @HttpCode(200)
  checkIn(
    @Who() member: Caller,
    @Body({ schema: checkInSchema }) { code }: CheckIn,
  ): Promise<ClinicBooking> {
    return this.desk.checkIn(member, code);
  }
}
