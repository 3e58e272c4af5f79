import type { ProfileDetails } from '@rowan/core/profile/profile';
import { pgTable } from 'drizzle-orm/pg-core';
import { owner } from '../account/account.tables';
import { moment, sealed } from '../database/columns';

export const profiles = pgTable('profiles', {
  userId: owner().primaryKey(),
  sealedDetails: sealed<ProfileDetails>().notNull(),
  consentAt: moment().notNull(),
});
