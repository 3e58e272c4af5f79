import { Controller, Get } from '@nestjs/common';
import { Allow } from '../access/allow';
import { KitIdParam } from '../kits/kit-id-param';
import { RequestsService, type TestRequest } from './requests.service';

@Controller('lab/kits')
export class RequestsController {
  constructor(private readonly requests: RequestsService) {}

  @Get(':id')
  @Allow('lab')
  get(@KitIdParam() id: string): Promise<TestRequest> {
    return this.requests.get(id);
  }
}
