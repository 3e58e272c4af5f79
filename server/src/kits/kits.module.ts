import { Module } from '@nestjs/common';
import { KitReader } from './kit-reader.service';
import { KitsService } from './kits.service';

@Module({
  providers: [KitsService, KitReader],
  exports: [KitsService, KitReader],
})
export class KitsModule {}
