import { screen } from '@testing-library/react-native';

export const findOpenTab = (name: string) => screen.findByRole('tab', { name, selected: true });

export const findHeading = (name: string | RegExp) => screen.findByRole('heading', { name });

export const findWelcome = () => screen.findByRole('button', { name: 'Get started' });
