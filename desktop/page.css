@import '@fontsource/inter/400.css';
@import '@fontsource/inter/500.css';
@import '@fontsource/inter/600.css';
@import '@fontsource/inter/700.css';

html,
body,
#root {
  height: 100%;
  overflow: hidden;
  overscroll-behavior: none;
}

html {
  color-scheme: light dark;
}

#root {
  display: flex;
  flex-direction: column;
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: -2px;
}

/* A field shows its focus on the frame around the input. */
input:focus-visible,
textarea:focus-visible,
[tabindex='-1']:focus-visible {
  outline: none;
}
