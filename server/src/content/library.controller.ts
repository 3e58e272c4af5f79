import { Body, Controller, Get, HttpCode, Post, Put } from '@nestjs/common';
import {
  type ActionChoice,
  type Draft,
  type DraftChange,
  draftChangeSchema,
  draftSchema,
  type LibraryEntry,
  type Revision,
  revisionSchema,
} from '@rowan/core/content/draft';
import { Allow, type Caller, Who } from '../access/allow';
import { IdParam } from '../http/validation';
import { LibraryService } from './library.service';

@Controller('staff/content')
export class LibraryController {
  constructor(private readonly library: LibraryService) {}

  @Get()
  @Allow('editor')
  list(): Promise<LibraryEntry[]> {
    return this.library.list();
  }

  @Get('actions')
  @Allow('editor')
  actions(): ActionChoice[] {
    return this.library.actionChoices();
  }

  @Get(':id')
  @Allow('editor')
  get(@IdParam() id: string): Promise<LibraryEntry> {
    return this.library.get(id);
  }

  @Post()
  @Allow('editor')
  create(@Body({ schema: draftSchema }) draft: Draft): Promise<LibraryEntry> {
    return this.library.create(draft);
  }

  @Put(':id')
  @Allow('editor')
  save(
    @IdParam() id: string,
    @Body({ schema: draftChangeSchema }) change: DraftChange,
  ): Promise<LibraryEntry> {
    return this.library.save(id, change);
  }

  @Post(':id/publish')
  @HttpCode(200)
  @Allow('editor')
  publish(
    @Who() editor: Caller,
    @IdParam() id: string,
    @Body({ schema: revisionSchema }) { revision }: Revision,
  ): Promise<LibraryEntry> {
    return this.library.publish(editor, id, revision);
  }

  @Post(':id/withdraw')
  @HttpCode(200)
  @Allow('editor')
  withdraw(
    @Who() editor: Caller,
    @IdParam() id: string,
    @Body({ schema: revisionSchema }) { revision }: Revision,
  ): Promise<LibraryEntry> {
    return this.library.withdraw(editor, id, revision);
  }
}
