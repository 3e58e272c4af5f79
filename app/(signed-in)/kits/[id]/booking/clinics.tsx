import type { ReactNode } from 'react';
import { ClinicSearch } from '@/components/clinics/ClinicSearch';
import { WithClinicKit } from '@/components/clinics/WithClinicKit';

export default function ClinicsScreen(): ReactNode {
  return <WithClinicKit>{(kit) => <ClinicSearch kit={kit} />}</WithClinicKit>;
}
