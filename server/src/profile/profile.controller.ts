import { Body, Controller, Get, Put } from '@nestjs/common';
import { type Profile, type ProfileInput, profileInputSchema } from '@rowan/core/profile/profile';
import { Allow, type Caller, Who } from '../access/allow';
import { ProfileService } from './profile.service';

@Controller('profile')
export class ProfileController {
  constructor(private readonly profiles: ProfileService) {}

  @Get()
  @Allow('customer')
  get(@Who() customer: Caller): Promise<Profile> {
    return this.profiles.get(customer.id);
  }

  @Put()
  @Allow('customer')
  save(
    @Who() customer: Caller,
    @Body({ schema: profileInputSchema }) input: ProfileInput,
  ): Promise<Profile> {
    return this.profiles.save(customer.id, input);
  }
}
