import { MantineThemeProvider } from '@mantine/core';
import type { StaffMember } from '@rowan/core/staff/staff';
import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { createBrowserRouter, type DataRouter, Navigate } from 'react-router';
import { RouterProvider } from 'react-router/dom';
import { createQueryClient } from '../api/queries';
import { PAGES } from '../pages';
import { ErrorState } from '../ui/ErrorState';
import { Shell } from './Shell';

const CRASH = new Error('Something went wrong in the console.');

// Dialogs open inside the workspace, so that they are hidden with it when a session ends.
const OWN_OVERLAYS = { components: { Portal: { defaultProps: { target: '#overlays' } } } };

function routerFor(member: StaffMember): DataRouter {
  const pages = PAGES.filter(({ roles }) => roles.includes(member.role));
  const errorElement = <ErrorState error={CRASH} onRetry={() => location.reload()} />;
  const toFirstPage = pages[0] && <Navigate to={pages[0].path} replace />;
  const children = [
    ...pages.map(({ path, Component }) => ({ path, Component, errorElement })),
    { path: '*', element: toFirstPage },
  ];
  return createBrowserRouter([{ element: <Shell member={member} pages={pages} />, children }], {
    basename: '/console',
  });
}

/** Each person has a cache and routes of their own, so nothing carries over to the next. */
export function Workspace({ member }: { member: StaffMember }): ReactNode {
  const [queries] = useState(createQueryClient);
  const [router] = useState(() => routerFor(member));
  return (
    <QueryClientProvider client={queries}>
      <MantineThemeProvider theme={OWN_OVERLAYS}>
        <RouterProvider router={router} />
        <div id="overlays" />
      </MantineThemeProvider>
    </QueryClientProvider>
  );
}
