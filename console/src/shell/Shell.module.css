.header {
  background: var(--mantine-color-body);
  border-bottom: 1px solid var(--rowan-border);
}

.link {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 40px;
  padding: 0 16px;
  border-radius: 999px;
  color: var(--mantine-color-dimmed);
  font-size: var(--mantine-font-size-sm);
  font-weight: 600;
  text-decoration: none;
}

.link:hover {
  background: var(--rowan-sunken);
}

.link[aria-current='page'] {
  background: var(--mantine-color-accent-light);
  color: var(--mantine-color-accent-text);
}
