import type { ReactNode } from 'react';
import { HEIGHT, WEIGHT } from '@/utils/measures';
import { MeasureField } from './MeasureField';
import type { ProfileFieldProps } from './useProfileForm';

export function BodyFields({ control }: ProfileFieldProps): ReactNode {
  return (
    <>
      <MeasureField
        control={control}
        name="heightCm"
        title="Height"
        scale={HEIGHT}
        units={{
          metric: { short: 'cm', main: 'Centimetres' },
          imperial: { short: 'ft, in', main: 'Feet', rest: 'Inches' },
        }}
      />
      <MeasureField
        control={control}
        name="weightKg"
        title="Weight"
        scale={WEIGHT}
        units={{
          metric: { short: 'kg', main: 'Kilograms' },
          imperial: { short: 'st, lb', main: 'Stone', rest: 'Pounds' },
        }}
      />
    </>
  );
}
