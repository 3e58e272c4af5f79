import { Body, Controller, Delete, Get, HttpCode, Post } from '@nestjs/common';
import {
  type ClaimInput,
  claimSchema,
  type ContactInput,
  contactSchema,
  type ReleaseInput,
  releaseSchema,
} from '@rowan/core/reviews/decisions';
import type { QueuedReview, Released, Review } from '@rowan/core/reviews/review';
import { Allow, type Caller, Who } from '../access/allow';
import { IdParam } from '../http/validation';
import { QueueService } from './queue.service';
import { ReleaseService } from './release.service';
import { ReviewsService } from './reviews.service';

@Controller('staff/reviews')
export class ReviewsController {
  constructor(
    private readonly queue: QueueService,
    private readonly reviews: ReviewsService,
    private readonly releases: ReleaseService,
  ) {}

  @Get()
  @Allow('gp')
  list(@Who() gp: Caller): Promise<QueuedReview[]> {
    return this.queue.list(gp);
  }

  @Post(':resultSetId/claim')
  @Allow('gp')
  @HttpCode(200)
  claim(
    @Who() gp: Caller,
    @IdParam('resultSetId') id: string,
    @Body({ schema: claimSchema }) input: ClaimInput,
  ): Promise<Review> {
    return this.reviews.claim(gp, id, input);
  }

  @Delete(':resultSetId/claim')
  @Allow('gp')
  @HttpCode(204)
  handBack(@Who() gp: Caller, @IdParam('resultSetId') id: string): Promise<void> {
    return this.reviews.handBack(gp, id);
  }

  @Post(':resultSetId/contact')
  @Allow('gp')
  @HttpCode(204)
  recordContact(
    @Who() gp: Caller,
    @IdParam('resultSetId') id: string,
    @Body({ schema: contactSchema }) input: ContactInput,
  ): Promise<void> {
    return this.reviews.recordContact(gp, id, input);
  }

  @Post(':resultSetId/release')
  @Allow('gp')
  @HttpCode(200)
  release(
    @Who() gp: Caller,
    @IdParam('resultSetId') id: string,
    @Body({ schema: releaseSchema }) input: ReleaseInput,
  ): Promise<Released> {
    return this.releases.release(gp, id, input);
  }
}
