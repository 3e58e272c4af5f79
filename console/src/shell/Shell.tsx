import { Box, Container, Group } from '@mantine/core';
import type { StaffMember } from '@rowan/core/staff/staff';
import type { ReactNode } from 'react';
import { NavLink, Outlet, ScrollRestoration } from 'react-router';
import type { ConsolePage } from '../pages';
import { AccountControls } from './AccountControls';
import { Logo } from './Logo';
import classes from './Shell.module.css';

const WIDTH = 1360;

export function Shell({ member, pages }: { member: StaffMember; pages: ConsolePage[] }): ReactNode {
  return (
    <>
      <Box component="header" className={classes.header}>
        <Container size={WIDTH} px="lg">
          <Group py="sm" gap="md">
            <Logo size={34} />
            <Group component="nav" aria-label="Pages" gap={4} ml="md" mr="auto">
              {pages.map(
                ({ path, link }) =>
                  link && (
                    <NavLink key={path} to={path} className={classes.link}>
                      <link.icon size={18} aria-hidden />
                      {link.label}
                    </NavLink>
                  ),
              )}
            </Group>
            <AccountControls member={member} />
          </Group>
        </Container>
      </Box>
      <Container component="main" size={WIDTH} p="lg" pb={80}>
        <Outlet />
      </Container>
      <ScrollRestoration />
    </>
  );
}
