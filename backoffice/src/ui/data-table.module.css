.frame {
  container-type: inline-size;
  overflow-x: auto;
}

.frame [data-numeric] {
  text-align: right;
}

.actions {
  display: flex;
  justify-content: flex-end;
  gap: 0.375rem;
}

@container (width < 62rem) {
  .actions {
    flex-wrap: wrap;
  }
}

/* With no room for columns, each row becomes a card whose values carry their headings. */
@container (width < 44rem) {
  .frame thead,
  .frame td:empty,
  .frame td:has(> .actions:empty) {
    display: none;
  }

  .frame :is(table, tbody) {
    display: block;
  }

  .frame tr {
    display: flex;
    flex-wrap: wrap;
    gap: 0.5rem 1.5rem;
    padding: 0.75rem;
  }

  .frame tr > td {
    min-width: 0;
    padding: 0;
    overflow-wrap: anywhere;
  }

  .frame td[data-title]::before {
    content: attr(data-title);
    display: block;
    font-size: var(--mantine-font-size-xs);
    color: var(--mantine-color-dimmed);
  }

  .frame td[data-numeric] {
    text-align: left;
  }

  .frame td:has(> .actions) {
    align-self: flex-end;
    margin-left: auto;
  }
}
