import { Controller, Get, type StreamableFile } from '@nestjs/common';
import type { ResultSet } from '@rowan/core/results/result-set';
import { Allow, type Caller, Who } from '../access/allow';
import { IdParam } from '../http/validation';
import { PdfReportsService } from './pdf-reports.service';
import { ResultsService } from './results.service';

@Controller('results')
export class ResultsController {
  constructor(
    private readonly results: ResultsService,
    private readonly reports: PdfReportsService,
  ) {}

  @Get()
  @Allow('customer')
  list(@Who() customer: Caller): Promise<ResultSet[]> {
    return this.results.list(customer.id);
  }

  @Get('latest')
  @Allow('customer')
  latest(@Who() customer: Caller): Promise<ResultSet> {
    return this.results.latest(customer.id);
  }

  @Get('outstanding')
  @Allow('customer')
  outstanding(@Who() customer: Caller): Promise<ResultSet[]> {
    return this.results.outstanding(customer.id);
  }

  @Get(':id')
  @Allow('customer')
  get(@Who() customer: Caller, @IdParam() id: string): Promise<ResultSet> {
    return this.results.get(customer.id, id);
  }

  @Get(':id/pdf')
  @Allow('customer')
  pdf(@Who() customer: Caller, @IdParam() id: string): Promise<StreamableFile> {
    return this.reports.get(customer.id, id);
  }
}
