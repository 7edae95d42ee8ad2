/* What takes the focus stays clear of the fixed header. */
html {
  scroll-padding-top: 5rem;
}

/* A page's title takes the focus only so that it is read out and Tab starts there. */
h1:focus {
  outline: none;
}

/* The brand's own shade is too dim for a ring on a dark ground. */
[data-mantine-color-scheme='dark'] body :focus-visible,
[data-mantine-color-scheme='dark'] body :focus-visible + label {
  outline-color: var(--mantine-color-brand-4);
  --input-bd-focus: var(--mantine-color-brand-4);
}

input:is([type='checkbox'], [type='radio']):enabled:not(:checked) {
  border-color: var(--mantine-color-dark-3);
}

/* Icons grow with the text beside them. */
.lucide {
  width: 1.2em;
  height: 1.2em;
}

@media (width < 36em) {
  .fills-narrow-screen > * {
    flex-grow: 1;
  }
}
