import { Module } from '@nestjs/common';
import { AuditModule } from '../audit/audit.module';
import { MediaModule } from '../media/media.module';
import { ProfileModule } from '../profile/profile.module';
import { ResultsModule } from '../results/results.module';
import { ContentController } from './content.controller';
import { FeedService } from './feed.service';
import { LibraryController } from './library.controller';
import { LibraryService } from './library.service';
import { ReadersService } from './readers.service';
import { SavedService } from './saved.service';
import { StarterLibrary } from './starter/starter-library.service';

@Module({
  imports: [AuditModule, MediaModule, ProfileModule, ResultsModule],
  controllers: [ContentController, LibraryController],
  providers: [FeedService, LibraryService, ReadersService, SavedService, StarterLibrary],
})
export class ContentModule {}
