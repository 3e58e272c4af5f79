import { IconBuildingHospital, IconQrcode } from '@tabler/icons-react';
import type { ConsolePage } from '../pages';
import { CheckInPage } from './CheckInPage';
import { ClinicPage, NewClinicPage } from './ClinicPage';
import { ClinicsPage } from './ClinicsPage';

export const CLINIC_PAGES: ConsolePage[] = [
  {
    path: '/check-in',
    roles: ['operations'],
    Component: CheckInPage,
    link: { label: 'Check-in', icon: IconQrcode },
  },
  {
    path: '/clinics',
    roles: ['operations'],
    Component: ClinicsPage,
    link: { label: 'Clinics', icon: IconBuildingHospital },
  },
  { path: '/clinics/new', roles: ['operations'], Component: NewClinicPage },
  { path: '/clinics/:id', roles: ['operations'], Component: ClinicPage },
];
