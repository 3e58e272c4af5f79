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

:root .mantine-Checkbox-input:not(:checked, [data-error]),
:root .mantine-Radio-radio:not(:checked, [data-error]) {
  border-color: var(--rowan-outline);
  background: var(--mantine-color-body);
}

/* A change of border colour alone is too faint a sign of focus. */
:root .mantine-Input-input:focus {
  box-shadow: 0 0 0 1px var(--input-bd);
}

:root .mantine-InputWrapper-description,
:root .mantine-InputWrapper-error {
  font-size: var(--mantine-font-size-xs);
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
