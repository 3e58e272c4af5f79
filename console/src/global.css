body {
  background: var(--rowan-background);
}

/* Headings take focus only so that a screen reader and the Tab key start from them. */
h1:focus {
  outline: none;
}

:root .mantine-Paper-root,
:root .mantine-Table-table,
:root .mantine-Divider-root,
:root .mantine-AppShell-root {
  --paper-border-color: var(--rowan-border);
  --table-border-color: var(--rowan-border);
  --divider-color: var(--rowan-border);
  --app-shell-border-color: var(--rowan-border);
}

:root .mantine-Input-wrapper[data-variant='default']:not([data-error]) {
  --input-bd: var(--rowan-outline);
  --input-bg: var(--mantine-color-body);
}

.mantine-Checkbox-icon,
.mantine-Radio-icon {
  color: var(--rowan-on-accent);
}

.mantine-Badge-root {
  min-width: max-content;
  letter-spacing: 0;
}

.mantine-Modal-title {
  font-size: var(--mantine-h2-font-size);
  font-weight: 600;
}

.mantine-Table-thead th {
  color: var(--mantine-color-dimmed);
  font-size: 0.75rem;
  font-weight: 600;
  letter-spacing: 0.06em;
  text-transform: uppercase;
  white-space: nowrap;
}
