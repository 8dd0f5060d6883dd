/* Makes the browser preview resemble a phone. Native builds ignore this file. */

html {
  color-scheme: dark;
  background: #0a0a0a;
  -webkit-tap-highlight-color: transparent;
}

input:focus,
textarea:focus {
  outline: none;
}

/* A browser draws native tabs as a pill at the top; a phone has them at the bottom. */
[role='tablist'][aria-label='Main'] {
  top: auto !important;
  bottom: 16px;
  z-index: auto !important;
  order: 1;
  height: 56px !important;
  border: 1px solid #2a2a2a;
  border-radius: 28px !important;
}

[role='tablist'][aria-label='Main'] [role='tab'] {
  border-radius: 23px;
}
