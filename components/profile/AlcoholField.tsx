import type { ReactNode } from 'react';
import { FormField } from '@/components/ui/FormField';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import type { ProfileFieldProps } from './useProfileForm';

// A unit is 10 ml of pure alcohol. These are rounded to the nearest one.
const DRINKS = [
  { title: 'Single spirit', description: '25 ml, 40%', value: '1 unit' },
  { title: 'Glass of wine', description: '175 ml, 12%', value: '2 units' },
  { title: 'Pint of beer', description: '4%', value: '2 units' },
  { title: 'Pint of strong beer or cider', description: '5.2%', value: '3 units' },
  { title: 'Bottle of wine', description: '750 ml, 12%', value: '9 units' },
];

export function AlcoholField({ control }: ProfileFieldProps): ReactNode {
  return (
    <>
      <FormField
        control={control}
        name="alcoholUnitsWeek"
        label="Alcohol in a usual week"
        hint="Enter 0 if you don't drink."
        suffix="units"
        inputMode="numeric"
      />
      <ListGroup title="A rough guide">
        {DRINKS.map((drink) => (
          <ListRow key={drink.title} {...drink} />
        ))}
      </ListGroup>
    </>
  );
}
