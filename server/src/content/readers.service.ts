import { Injectable } from '@nestjs/common';
import { NO_ANSWERS } from '@rowan/core/kits/answers';
import { lastKnownValues } from '@rowan/core/results/history';
import { needsDoctorToday, outstandingResults } from '@rowan/core/results/outstanding';
import { ACTION_CODES } from '../clinical/advice/actions';
import { advise } from '../clinical/advice/advise';
import { Clock } from '../platform/clock';
import { ProfileService } from '../profile/profile.service';
import { ResultsService } from '../results/results.service';
import type { Reader } from './ranking';

/** With no profile, no advice is known to be safe. */
const STRANGER: Reader = {
  flags: new Map(),
  goals: [],
  blockedActions: ACTION_CODES,
  actionCaution: null,
};

@Injectable()
export class ReadersService {
  constructor(
    private readonly clock: Clock,
    private readonly profiles: ProfileService,
    private readonly results: ResultsService,
  ) {}

  async get(userId: string): Promise<Reader> {
    const [profile, sets, latest] = await Promise.all([
      this.profiles.find(userId),
      this.results.list(userId),
      this.results.findLatestGuided(userId),
    ]);
    if (!profile) return STRANGER;

    // The profile may have changed since the last test, and that day's answers may no longer hold.
    const today = advise({
      profile,
      results: latest?.markers ?? [],
      earlier: [],
      answers: NO_ANSWERS,
      sampledAt: this.clock.now(),
    });
    return {
      flags: new Map(lastKnownValues(sets).map(({ markerCode, flag }) => [markerCode, flag])),
      goals: profile.goals,
      blockedActions: outstandingResults(sets).some(needsDoctorToday)
        ? ACTION_CODES
        : [...today.blockedActions, ...(latest?.blockedActions ?? [])],
      actionCaution: today.actionCaution,
    };
  }
}
