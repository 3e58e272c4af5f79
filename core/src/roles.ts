export const STAFF_ROLES = ['gp', 'editor', 'operations', 'admin'] as const;
export type StaffRole = (typeof STAFF_ROLES)[number];

export const PARTNER_ROLES = ['lab', 'shipper'] as const;
export type PartnerRole = (typeof PARTNER_ROLES)[number];

export type Role = 'customer' | StaffRole | PartnerRole;
