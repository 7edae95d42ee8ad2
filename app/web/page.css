html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
  flex-direction: column;
}

/* Inside the control, where no card clips it, and in two tones, to show on any ground. */
body :focus-visible {
  outline: 2px solid CanvasText;
  outline-offset: -2px;
  box-shadow: inset 0 0 0 4px Canvas;
}

body :is(input, textarea):focus-visible {
  box-shadow: none;
}

/* Zoomed in or on its side, a window is too low for a header and a footer that stay put. */
@media (max-height: 480px) and (min-aspect-ratio: 3/2) {
  html {
    overflow-y: auto;
  }

  body {
    height: 640px;
  }
}
