/** Everything that staff are audited for, as the audit trail and the customer read it. */
export const AUDIT_ACTIONS = {
  result_viewed: 'Opened a result for review',
  contact_recorded: 'Recorded a call about a result',
  result_released: 'Released a result',

  lab_values_viewed: 'Looked at urgent lab values',
  lab_values_followed_up: 'Followed up urgent lab values',
  lab_message_rerun: 'Ran a lab message again',
  lab_message_dismissed: 'Dismissed a lab message',
  lab_code_mapped: "Mapped a lab's code",
  lab_code_removed: "Removed a lab's code",
  partner_added: 'Added a lab or shipper',
  partner_key_replaced: "Replaced a lab's or shipper's key",
  partner_key_disabled: "Disabled a lab's or shipper's key",

  kit_marked_lost: 'Marked a kit as lost in the post',

  booking_viewed: 'Looked up a clinic booking',
  booking_checked_in: 'Checked in a clinic booking',
  clinic_added: 'Added a clinic',
  clinic_changed: 'Changed a clinic',

  content_published: 'Published content',
  content_withdrawn: 'Withdrew content',

  staff_added: 'Added a member of staff',
  staff_changed: 'Changed a member of staff',
  authenticator_reset: 'Reset an authenticator',
  authenticator_reset_on_server: 'Had their authenticator reset on the server',
} as const;

export type AuditAction = keyof typeof AUDIT_ACTIONS;
