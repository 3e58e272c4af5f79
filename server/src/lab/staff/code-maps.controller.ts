import { Body, Controller, Delete, Get, HttpCode, Put, Query } from '@nestjs/common';
import {
  type CodeMapping,
  codeMappingSchema,
  type LabCode,
  labCodeSchema,
} from '@rowan/core/lab/partners';
import { Allow, type Caller, Who } from '../../access/allow';
import { IdParam } from '../../http/validation';
import { CodeMapsService } from './code-maps.service';

@Controller('staff/partners/:id/codes')
export class CodeMapsController {
  constructor(private readonly codeMaps: CodeMapsService) {}

  @Get()
  @Allow('operations')
  list(@IdParam() labId: string): Promise<CodeMapping[]> {
    return this.codeMaps.list(labId);
  }

  @Put()
  @Allow('operations')
  @HttpCode(204)
  map(
    @Who() member: Caller,
    @IdParam() labId: string,
    @Body({ schema: codeMappingSchema }) mapping: CodeMapping,
  ): Promise<void> {
    return this.codeMaps.map(member, labId, mapping);
  }

  @Delete()
  @Allow('operations')
  @HttpCode(204)
  remove(
    @Who() member: Caller,
    @IdParam() labId: string,
    @Query({ schema: labCodeSchema }) { labCode }: LabCode,
  ): Promise<void> {
    return this.codeMaps.remove(member, labId, labCode);
  }
}
