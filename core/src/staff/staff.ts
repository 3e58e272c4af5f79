import { z } from 'zod';
import { email, line } from '../fields';
import { STAFF_ROLES, type StaffRole } from '../roles';

export const ROLE_NAMES: Record<StaffRole, string> = {
  gp: 'GP',
  editor: 'Editor',
  operations: 'Operations',
  admin: 'Admin',
};

export interface StaffMember {
  id: string;
  email: string;
  name: string;
  role: StaffRole;
  disabled: boolean;
  hasAuthenticator: boolean;
}

const name = line(100, 'Enter their name.');
const role = z.enum(STAFF_ROLES, 'Choose a role.');

export const newStaffSchema = z.object({ name, email, role });
export type NewStaff = z.infer<typeof newStaffSchema>;

export const staffChangeSchema = z.object({ name, role, disabled: z.boolean() }).partial();
export type StaffChange = z.infer<typeof staffChangeSchema>;
