import { Injectable, StreamableFile } from '@nestjs/common';
import { historyBefore } from '@rowan/core/results/history';
import { reportFileName } from '@rowan/core/results/result-set';
import { conflict, notFound } from '../http/api-error';
import { KitReader } from '../kits/kit-reader.service';
import { ProfileService } from '../profile/profile.service';
import { ResultsService } from './results.service';

@Injectable()
export class PdfReportsService {
  constructor(
    private readonly results: ResultsService,
    private readonly profiles: ProfileService,
    private readonly kits: KitReader,
  ) {}

  async get(userId: string, resultSetId: string): Promise<StreamableFile> {
    const sets = await this.results.list(userId);
    const set = sets.find(({ id }) => id === resultSetId.toLowerCase());
    if (!set) throw notFound('result');
    if (set.status !== 'ready') throw conflict('not_ready', 'This test has no results to share.');

    const profile = await this.profiles.get(userId);
    const { answers } = await this.kits.get(userId, set.kitId);
    // Loaded on first use, as PDFKit is large and a worker never needs it.
    const { renderReport } = await import('./pdf/render-report');
    const pdf = await renderReport({ set, profile, answers, earlier: historyBefore(sets, set.id) });
    return new StreamableFile(pdf, {
      type: 'application/pdf',
      disposition: `attachment; filename="${reportFileName(set)}"`,
    });
  }
}
