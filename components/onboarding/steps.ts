import type { ComponentType } from 'react';
import { ActivityField } from '@/components/profile/ActivityField';
import { AlcoholField } from '@/components/profile/AlcoholField';
import { BirthFields } from '@/components/profile/BirthFields';
import { BodyFields } from '@/components/profile/BodyFields';
import { ContactFields } from '@/components/profile/ContactFields';
import { GoalsField } from '@/components/profile/GoalsField';
import { SmokingField } from '@/components/profile/SmokingField';
import type { ProfileAnswers, ProfileFieldProps } from '@/components/profile/useProfileForm';
import { ConsentField } from './ConsentField';

export interface Step {
  title: string;
  message: string;
  asks: (keyof ProfileAnswers)[];
  Fields: ComponentType<ProfileFieldProps>;
}

export const STEPS: [Step, ...Step[]] = [
  {
    title: "Let's start with you",
    message: 'A few questions help the GP to read your results. They take about two minutes.',
    asks: ['name', 'phone'],
    Fields: ContactFields,
  },
  {
    title: 'Your age and sex',
    message: 'What counts as a normal result depends on both.',
    asks: ['dob', 'sexAtBirth'],
    Fields: BirthFields,
  },
  {
    title: 'Height and weight',
    message: 'These shape your advice. A close guess is fine.',
    asks: ['heightCm', 'weightKg'],
    Fields: BodyFields,
  },
  {
    title: 'Being active',
    message: 'How much you move shows in your blood sugar and cholesterol.',
    asks: ['activity'],
    Fields: ActivityField,
  },
  {
    title: 'Smoking',
    message: 'Your answer helps the GP to give advice that fits.',
    asks: ['smoking'],
    Fields: SmokingField,
  },
  {
    title: 'Alcohol',
    message: 'What you drink can affect your liver, iron and cholesterol results.',
    asks: ['alcoholUnitsWeek'],
    Fields: AlcoholField,
  },
  {
    title: 'What matters to you?',
    message: "Choose as many as you like. We'll suggest tests and reading to match.",
    asks: ['goals'],
    Fields: GoalsField,
  },
  {
    title: 'Your health data',
    message: 'Your answers stay on this phone until you agree.',
    asks: ['consent'],
    Fields: ConsentField,
  },
];
