import { Body, Controller, Get, HttpCode, Post, Put } from '@nestjs/common';
import { type PushDevice, pushDeviceSchema } from '@rowan/core/notifications/device';
import {
  type InboxItem,
  type MarkRead,
  markReadSchema,
} from '@rowan/core/notifications/notification';
import {
  type NotificationPreferences,
  preferencesSchema,
} from '@rowan/core/notifications/preferences';
import { Allow, type Caller, Who } from '../access/allow';
import { NotificationsService } from './notifications.service';
import { PreferencesService } from './preferences.service';
import { PushChannelService } from './push-channel.service';

@Controller('notifications')
export class NotificationsController {
  constructor(
    private readonly notifications: NotificationsService,
    private readonly preferences: PreferencesService,
    private readonly push: PushChannelService,
  ) {}

  @Get()
  @Allow('customer')
  inbox(@Who() customer: Caller): Promise<InboxItem[]> {
    return this.notifications.inbox(customer.id);
  }

  @Post('read')
  @Allow('customer')
  @HttpCode(204)
  markRead(
    @Who() customer: Caller,
    @Body({ schema: markReadSchema }) { ids }: MarkRead,
  ): Promise<void> {
    return this.notifications.markRead(customer.id, ids);
  }

  @Get('preferences')
  @Allow('customer')
  getPreferences(@Who() customer: Caller): Promise<NotificationPreferences> {
    return this.preferences.get(customer.id);
  }

  @Put('preferences')
  @Allow('customer')
  savePreferences(
    @Who() customer: Caller,
    @Body({ schema: preferencesSchema }) chosen: NotificationPreferences,
  ): Promise<NotificationPreferences> {
    return this.preferences.save(customer.id, chosen);
  }

  @Put('device')
  @Allow('customer')
  @HttpCode(204)
  registerDevice(
    @Who() customer: Caller,
    @Body({ schema: pushDeviceSchema }) device: PushDevice,
  ): Promise<void> {
    return this.push.register(customer, device);
  }
}
