import { PURGE_AFTER_DAYS } from '@rowan/core/account/deletion';

export const PRIVACY_FACTS = [
  {
    heading: 'What we keep',
    facts: [
      {
        title: 'Your health details',
        description:
          "Your profile, address, chosen tests, results, advice, plans and saved reading. They're encrypted in our records and on this phone.",
      },
      {
        title: 'What runs your account',
        description:
          'Your email address, devices, messages, payments and bookings, and where each kit has got to. We never see your card number.',
      },
    ],
  },
  {
    heading: 'Who sees what',
    facts: [
      {
        title: 'Our GPs',
        description:
          'Your profile, answers and results, so that they can review them. Nobody else at Rowan is shown a result.',
      },
      {
        title: 'Our other staff',
        description:
          'Where your kit is, and who you are when they need to help with a kit or a clinic visit.',
      },
      {
        title: 'The lab',
        description: 'Your sample and its label, the tests to run and what they find.',
      },
      {
        title: 'The company that posts your kit',
        description: 'Your name, your address and which tubes to pack.',
      },
    ],
  },
  {
    heading: 'What you can do',
    facts: [
      {
        title: 'Take a copy',
        description:
          '“Download my data” gives you your records in one file. Anyone who has the file can read it, so keep it somewhere safe.',
      },
      {
        title: 'Withdraw your consent',
        description: `“Delete my account” erases your records after ${PURGE_AFTER_DAYS} days. You can change your mind until then.`,
      },
    ],
  },
];
