import type { ReactNode } from 'react';
import { BookingPass } from '@/components/clinics/BookingPass';
import { ClinicSearch } from '@/components/clinics/ClinicSearch';
import { WithClinicKit } from '@/components/clinics/WithClinicKit';

export default function BookingScreen(): ReactNode {
  return (
    <WithClinicKit>
      {(kit) =>
        kit.booking ? <BookingPass kit={kit} booking={kit.booking} /> : <ClinicSearch kit={kit} />
      }
    </WithClinicKit>
  );
}
