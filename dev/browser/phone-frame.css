html {
  color-scheme: light dark;
}

* {
  scrollbar-width: none;
}

body input,
body textarea,
[data-vaul-drawer] {
  outline: none;
}

/* On a phone a multiline field grows with its text. */
textarea {
  field-sizing: content;
}

/* Unlike the phone's sheets, the browser's adds side padding and dims only its own parent. */
[data-vaul-drawer] {
  padding: 8px 0 0 !important;
  box-shadow: 0 0 0 200vmax #0006;
}

[data-vaul-overlay] {
  background: none !important;
}

.control-panel {
  display: none;
}

/* A desktop window shows the app as a phone. The transform keeps sheets and menus inside it. */
@media (min-width: 500px) and (pointer: fine) {
  html {
    display: grid;
    place-items: center;
    overflow: hidden;
    background: light-dark(#d9dfea, #05070b);
  }

  html body {
    width: 390px;
    height: min(844px, 100vh - 24px);
    overflow: clip;
    border-radius: 36px;
    box-shadow:
      0 0 0 1px light-dark(#b5c0d0, #323e51),
      0 24px 60px #0004;
    transform: translateZ(0);
  }
}

@media (min-width: 900px) and (pointer: fine) {
  .control-panel {
    position: fixed;
    top: 50%;
    left: calc(50% + 219px);
    display: grid;
    gap: 14px;
    width: 180px;
    padding: 16px;
    border-radius: 20px;
    background: light-dark(#fff, #1d2633);
    font:
      13px/1.4 Inter_400Regular,
      sans-serif;
    transform: translateY(-50%);
  }

  .control-panel label {
    display: grid;
    gap: 4px;
  }

  .control-panel :is(button, select) {
    padding: 8px;
    border: 0;
    border-radius: 10px;
    background: light-dark(#e6ebf4, #2a3546);
    font: inherit;
    cursor: pointer;
  }
}
