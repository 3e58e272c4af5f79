import { Module } from '@nestjs/common';
import { KitsModule } from '../kits/kits.module';
import { ProfileModule } from '../profile/profile.module';
import { PdfReportsService } from './pdf-reports.service';
import { ResultsController } from './results.controller';
import { ResultsService } from './results.service';

@Module({
  imports: [KitsModule, ProfileModule],
  controllers: [ResultsController],
  providers: [PdfReportsService, ResultsService],
  exports: [ResultsService],
})
export class ResultsModule {}
