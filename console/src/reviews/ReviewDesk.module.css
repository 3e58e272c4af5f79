.columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: var(--mantine-spacing-md);
}

.skip:not(:focus) {
  opacity: 0;
  pointer-events: none;
}

@media (min-width: 70em) {
  .columns {
    grid-template-columns: minmax(0, 1fr) 400px;
  }

  .pinned {
    position: sticky;
    top: var(--mantine-spacing-md);
  }
}
