/* eslint-disable @typescript-eslint/explicit-module-boundary-types -- Drizzle infers row types from these builders. */
import { customType, timestamp } from 'drizzle-orm/pg-core';
import type { Sealed } from '../encryption/vault';

/** Set these from the Clock, never from the database's own time. */
export const moment = () => timestamp({ withTimezone: true, precision: 3 });

export const bytes = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

/** An encrypted value. Its name must start with `sealed`, which is how key rotation finds it. */
export const sealed = <Value>() => bytes().$type<Sealed<Value>>();
