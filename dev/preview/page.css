/* Redeclared on the phone's screen, whose color scheme follows the app. */
:root,
.phone-screen {
  --page: light-dark(#eef0f6, #0c0d12);
  --card: light-dark(#ffffff, #1c1d23);
  --fill: light-dark(#f0f1f5, #2a2b33);
  --raised: light-dark(#ffffff, #4b4d59);
  --border: light-dark(#dfe1e8, #34363f);
  --text: light-dark(#14151a, #f5f5f7);
  --text-secondary: light-dark(#5b5f6b, #abadb8);
  --link: light-dark(#0062cc, #5aabff);
  --link-fill: light-dark(#e8f2ff, #14294a);
  --danger: light-dark(#c90014, #ff7a72);
  --button: #0066db;
}

:root {
  color-scheme: light dark;
  --system-font: 'Inter Variable', system-ui, sans-serif;
}

* {
  box-sizing: border-box;
}

body {
  margin: 0;
  overflow: hidden;
  background:
    radial-gradient(60% 70% at 20% 10%, #007aff1f, transparent),
    radial-gradient(60% 70% at 85% 95%, #5856d61f, transparent);
  background-color: var(--page);
  color: var(--text);
  font-family: var(--system-font);
  -webkit-font-smoothing: antialiased;
}

#root {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: clamp(20px, 4vw, 56px);
  height: 100dvh;
  padding: 16px;
}

.fill-parent {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  width: 100%;
  height: 100%;
}

.icon {
  flex: none;
  height: 0.9em;
  overflow: visible;
  fill: currentColor;
}

.app-icon {
  border-radius: 22%;
}
