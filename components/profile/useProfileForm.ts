import { zodResolver } from '@hookform/resolvers/zod';
import { londonDate } from '@rowan/core/calendar';
import { isOldEnough, TOO_YOUNG } from '@rowan/core/profile/age';
import { type Profile, type ProfileInput, profileInputSchema } from '@rowan/core/profile/profile';
import { useEffect } from 'react';
import { type Control, useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { now } from '@/services/clock';
import { HEIGHT, type Measure, readMeasure, type Scale, toMeasure, WEIGHT } from '@/utils/measures';

const rules = profileInputSchema.shape;

function typedMeasure(scale: Scale): z.ZodType<number, Measure> {
  return z.custom<Measure>().transform((measure, context) => {
    const { value, fault } = readMeasure(scale, measure);
    if (fault) context.addIssue(fault);
    return value;
  });
}

// Each typed answer is turned into the server's form, and then held to the server's own rule.
const formSchema = profileInputSchema.extend({
  dob: z
    .string()
    .min(1, 'Choose your date of birth.')
    .pipe(rules.dob.refine((dob) => isOldEnough(dob, londonDate(now())), TOO_YOUNG)),
  heightCm: typedMeasure(HEIGHT).pipe(rules.heightCm),
  weightKg: typedMeasure(WEIGHT).pipe(rules.weightKg),
  alcoholUnitsWeek: z
    .string()
    .transform((text) => Number(/^\s*(\d+)\s*(units?)?\s*$/i.exec(text)?.[1]))
    .pipe(rules.alcoholUnitsWeek),
});

export type ProfileAnswers = z.input<typeof formSchema>;

export interface ProfileFieldProps {
  control: Control<ProfileAnswers, unknown, ProfileInput>;
}

/** The form behind every field in this folder: blank for onboarding, or filled from a profile. */
export function useProfileForm(
  profile?: Profile,
): UseFormReturn<ProfileAnswers, unknown, ProfileInput> {
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      name: '',
      phone: '',
      dob: '',
      goals: [],
      ...profile,
      heightCm: toMeasure(HEIGHT, 'metric', profile?.heightCm),
      weightKg: toMeasure(WEIGHT, 'metric', profile?.weightKg),
      alcoholUnitsWeek: String(profile?.alcoholUnitsWeek ?? ''),
      consent: profile && true,
    },
  });

  // A fault clears as soon as it is put right, and the age limit is said as soon as it applies.
  useEffect(() => {
    const watching = form.watch((_answers, { name }) => {
      if (name && (name === 'dob' || form.getFieldState(name).invalid)) void form.trigger(name);
    });
    return watching.unsubscribe;
  }, [form]);

  return form;
}
