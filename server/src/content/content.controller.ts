import { Body, Controller, Get, Put } from '@nestjs/common';
import { type ContentItem, savedInputSchema, type SavedState } from '@rowan/core/content/item';
import { Allow, type Caller, Who } from '../access/allow';
import { IdParam } from '../http/validation';
import { FeedService } from './feed.service';

@Controller('content')
export class ContentController {
  constructor(private readonly feed: FeedService) {}

  @Get()
  @Allow('customer')
  list(@Who() customer: Caller): Promise<ContentItem[]> {
    return this.feed.list(customer.id);
  }

  @Get(':id')
  @Allow('customer')
  get(@Who() customer: Caller, @IdParam() id: string): Promise<ContentItem> {
    return this.feed.get(customer.id, id);
  }

  @Put(':id/saved')
  @Allow('customer')
  setSaved(
    @Who() customer: Caller,
    @IdParam() id: string,
    @Body({ schema: savedInputSchema }) { saved }: SavedState,
  ): Promise<SavedState> {
    return this.feed.setSaved(customer.id, id, saved);
  }
}
