/* Makes the browser preview resemble a phone. Native builds ignore this file. */

html {
  color-scheme: dark;
  background: #0a0a0a;
  -webkit-tap-highlight-color: transparent;
}

::selection {
  background: rgba(255, 102, 0, 0.4);
}

input:focus,
textarea:focus {
  outline: none;
}

/* A browser draws native tabs as a pill at the top; a phone has them at the bottom. */
[role='tablist'][aria-label='Main'] {
  top: auto !important;
  bottom: 16px;
  height: 64px !important;
  border: 1px solid #2a2a2a;
  border-radius: 32px !important;
}

[role='tablist'][aria-label='Main'] [role='tab'] {
  width: 88px;
  padding: 0;
  border-radius: 27px;
}

[role='tablist'][aria-label='Main'] [role='tab'] span {
  font:
    600 11px system-ui,
    sans-serif !important;
}

[role='tablist'][aria-label='Main'] [role='tab'] span::before {
  display: block;
  font: 24px/26px MaterialSymbols_400Regular;
}

[role='tablist'][aria-label='Main'] [role='tab']:nth-child(1) span::before {
  content: '\e030' / '';
}

[role='tablist'][aria-label='Main'] [role='tab']:nth-child(2) span::before {
  content: '\ea19' / '';
}

[role='tablist'][aria-label='Main'] [role='tab']:nth-child(3) span::before {
  content: '\e8b8' / '';
}

/* The back button of a stack header is as large as the native one. */
a[aria-label$=', back'] {
  min-width: 44px;
  min-height: 44px;
  justify-content: center;
}

/* A form sheet gets the dimmed backdrop, grabber and tablet size that it has on a device. */
:root {
  --expo-router-modal-overlay-background: rgba(0, 0, 0, 0.6);
  --expo-router-modal-border: 1px solid #2a2a2a;
  --expo-router-modal-max-width: 620px;
  --expo-router-modal-height: min(860px, 94dvh);
}

/* A drawer is as tall as the window and moved down to its detent, which would cut off its footer. */
[data-vaul-drawer] {
  box-sizing: border-box;
  padding-bottom: var(--snap-point-height, 0);
}

[data-vaul-drawer] [data-presentation='formSheet']::before {
  content: '';
  position: absolute;
  z-index: 1;
  top: 6px;
  left: calc(50% - 18px);
  width: 36px;
  height: 5px;
  border-radius: 3px;
  background: #555566;
}

/* The browser presents every modal as a drawer; on a device the version preview fills the screen. */
[data-vaul-drawer]:has([data-testid='full-screen-modal']) {
  inset: 0;
  height: 100dvh;
}

[data-vaul-drawer] [data-presentation]:has([data-testid='full-screen-modal']) {
  width: 100vw !important;
  max-width: none !important;
  height: 100dvh !important;
  max-height: none !important;
  border: none !important;
  border-radius: 0 !important;
}

[data-vaul-drawer] [data-presentation]:has([data-testid='full-screen-modal'])::before {
  content: none;
}

@media (pointer: coarse) {
  :focus-visible {
    outline: none !important;
  }
}
