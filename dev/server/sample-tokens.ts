import { type PartnerRole, STAFF_ROLES, type StaffRole } from '@rowan/core/roles';
import { createToken, hashOf } from '@rowan/server/access/tokens';
import { type Database, onlyRow } from '@rowan/server/database/database';
import { partners, staff, staffSessions } from '@rowan/server/database/schema';

const SAMPLE_NAMES: Record<StaffRole | PartnerRole, string> = {
  gp: 'Dr Sample',
  editor: 'Sample Editor',
  operations: 'Sample Operator',
  admin: 'Sample Admin',
  lab: 'Sample Lab',
  shipper: 'Sample Shipper',
};

// These sessions have to outlast any move of the clock.
const NEVER = new Date('2200-01-01');

function sampleMember(role: StaffRole): typeof staff.$inferInsert {
  return { email: `${role}@example.com`, name: SAMPLE_NAMES[role], role, createdAt: new Date() };
}

async function staffToken(db: Database, role: StaffRole): Promise<string> {
  const member = await db
    .insert(staff)
    .values(sampleMember(role))
    .onConflictDoUpdate({ target: staff.email, set: { role, disabledAt: null } })
    .returning()
    .then(onlyRow);
  const { token, tokenHash } = createToken('staff');
  await db.insert(staffSessions).values({ tokenHash, staffId: member.id, expiresAt: NEVER });
  return token;
}

async function partnerKey(db: Database, role: PartnerRole): Promise<string> {
  const key = `partner_sample-${role}`;
  await db
    .insert(partners)
    .values({ name: SAMPLE_NAMES[role], role, keyHash: hashOf(key), createdAt: new Date() })
    .onConflictDoUpdate({ target: partners.keyHash, set: { disabledAt: null } });
  return key;
}

/** A token for the sample holder of a role, who is created on first use. */
export function sampleToken(db: Database, role: StaffRole | PartnerRole): Promise<string> {
  return role === 'lab' || role === 'shipper' ? partnerKey(db, role) : staffToken(db, role);
}

/** Lets gp@example.com, and the like for each other role, sign in to the console. */
export async function addSampleStaff(db: Database): Promise<void> {
  await db.insert(staff).values(STAFF_ROLES.map(sampleMember)).onConflictDoNothing();
}
