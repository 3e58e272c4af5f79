import { Body, Controller, Delete, Get, Patch, Post, Query } from '@nestjs/common';
import {
  type ClinicBooking,
  type NewBooking,
  newBookingSchema,
  type SlotChoice,
  slotChoiceSchema,
} from '@rowan/core/clinics/booking';
import { type Clinic, type ClinicSearch, clinicSearchSchema } from '@rowan/core/clinics/clinic';
import { Allow, type Caller, Who } from '../access/allow';
import { IdParam } from '../http/validation';
import { BookingsService } from './bookings.service';
import { ClinicsService } from './clinics.service';

@Controller()
export class ClinicsController {
  constructor(
    private readonly clinics: ClinicsService,
    private readonly bookings: BookingsService,
  ) {}

  @Get('clinics')
  @Allow('customer')
  search(@Query({ schema: clinicSearchSchema }) query: ClinicSearch): Promise<Clinic[]> {
    return this.clinics.search(query);
  }

  @Get('clinics/:id')
  @Allow('customer')
  get(@IdParam() id: string): Promise<Clinic> {
    return this.clinics.withAllFreeSlots(id);
  }

  @Post('bookings')
  @Allow('customer')
  book(
    @Who() customer: Caller,
    @Body({ schema: newBookingSchema }) booking: NewBooking,
  ): Promise<ClinicBooking> {
    return this.bookings.book(customer.id, booking);
  }

  @Patch('bookings/:id')
  @Allow('customer')
  move(
    @Who() customer: Caller,
    @IdParam() id: string,
    @Body({ schema: slotChoiceSchema }) choice: SlotChoice,
  ): Promise<ClinicBooking> {
    return this.bookings.move(customer.id, id, choice);
  }

  @Delete('bookings/:id')
  @Allow('customer')
  cancel(@Who() customer: Caller, @IdParam() id: string): Promise<ClinicBooking> {
    return this.bookings.cancel(customer.id, id);
  }
}
