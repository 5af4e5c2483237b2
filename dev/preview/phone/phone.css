.phone {
  --inset-top: 54px;
  --inset-bottom: 28px;
  flex: none;
  width: 412px;
  height: min(866px, 100%);
  padding: 11px;
  border-radius: 60px;
  background: #08080a;
  box-shadow:
    inset 0 0 0 1px #8b8e99,
    inset 0 0 0 3px #33353d,
    0 24px 60px #10143a40;
}

.phone-screen {
  anchor-name: --phone-screen;
  position: relative;
  isolation: isolate;
  height: 100%;
  overflow: clip;
  border-radius: 49px;
  background: light-dark(#ffffff, #000000);
  color: var(--text);

  &[data-appearance='light'] {
    color-scheme: light;
  }

  /* The photo viewer is black in both schemes, and react-native-web has no status bar to tell. */
  &[data-appearance='dark'],
  &:has(img[data-fit='contain']) {
    color-scheme: dark;
  }
}

.phone-app {
  contain: paint;
}

/* react-native-web ignores `thumbColor` while a switch is on. */
.phone-app div:has(+ [role='switch']) {
  background-color: #ffffff !important;
}

/* A phone detaches inactive tabs, whereas in a browser their buttons would keep the keyboard focus. */
.phone-app [aria-hidden='true']:has(button) {
  visibility: hidden;
}

.phone-app input {
  outline: none;
}

/* Text and TextInput render with dir="auto". */
.phone-app [dir='auto'] {
  zoom: var(--font-scale);

  &,
  & * {
    font-family: var(--system-font) !important;
  }

  /* As on iOS, tab labels neither scale nor shrink. */
  [role='tablist'] & {
    flex-shrink: 0;
    zoom: 1;
  }
}

.status-bar {
  position: absolute;
  inset: 0 0 auto;
  display: grid;
  grid-template-columns: 1fr auto 1fr;
  place-items: center;
  height: var(--inset-top);
  padding: 2px 12px 0;
  font-size: 16px;
  font-weight: 600;
  pointer-events: none;

  span {
    display: flex;
    align-items: center;
    gap: 6px;
  }

  .icon:last-child {
    height: 20px;
  }
}

.camera-cutout {
  width: 112px;
  height: 33px;
  border-radius: 17px;
  background: #000000;
  box-shadow: 0 0 0 1px #ffffff14;
}

.home-bar {
  position: absolute;
  inset: auto 0 8px;
  width: 134px;
  height: 5px;
  margin: auto;
  border-radius: 3px;
  background: var(--text);
  pointer-events: none;
}

@media (width < 760px), (height < 480px) {
  .phone {
    --inset-top: 0px;
    --inset-bottom: 0px;
    position: fixed;
    inset: 0;
    width: auto;
    height: auto;
    padding: 0;
  }

  .phone-screen {
    border-radius: 0;
  }

  .status-bar,
  .home-bar {
    display: none;
  }
}
