export const SAME_DAY_FOR_GP = {
  subject: 'Urgent: a same-day value is outside the review queue',
  text: 'A lab has sent a value that needs a call today, and it cannot go to review yet. Open Urgent lab values in the Rowan console.',
};

export const SAME_DAY_FOR_OPERATIONS = {
  subject: 'Urgent: a lab message with a same-day value is stuck',
  text: 'The GPs have been told. It is first under Lab messages in the Rowan console: please clear it, or call the lab now.',
};

export const FIRST_HELD = {
  subject: 'A lab message is held',
  text: 'A lab sent results that could not be applied. Open Lab messages in the Rowan console to see why. You will not be emailed about this lab again until its held messages are cleared, unless one is urgent.',
};
