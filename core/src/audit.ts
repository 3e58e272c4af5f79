/** Everything that staff are audited for, as the audit trail and the customer read it. */
export const AUDIT_ACTIONS = {
  result_viewed: 'Opened a result for review',
  contact_recorded: 'Recorded a call about a result',
  result_released: 'Released a result',

  lab_message_viewed: 'Looked at a held lab message',
  lab_message_rerun: 'Ran a lab message again',

  kit_marked_lost: 'Marked a kit as lost in the post',

  booking_viewed: 'Looked up a clinic booking',
  booking_checked_in: 'Checked in a clinic booking',
  clinic_added: 'Added a clinic',
  clinic_changed: 'Changed a clinic',

  staff_added: 'Added a member of staff',
  staff_changed: 'Changed a member of staff',
  authenticator_reset: 'Reset an authenticator',
} as const;

export type AuditAction = keyof typeof AUDIT_ACTIONS;
