:root {
  --status-bar: 36px;
  --navigation-bar: 32px;
}

/* react-native-safe-area-context reads the insets from this element's padding. */
body > [style*='safe-area-inset'] {
  padding: var(--status-bar) 0 var(--navigation-bar) !important;
}

.screen {
  position: fixed;
  inset: 0;
  overflow: clip;
  background: var(--ground);
}

.window {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  overflow: clip;
  isolation: isolate;
  border: 0 solid #000;
}
/* In place of Android's ripple. */
#app :is(button, [role='tab'], [aria-checked]):active:not([aria-disabled='true']) {
  opacity: 0.7;
}
/* In the background the app keeps its layout and scroll positions. */
.window[inert] {
  visibility: hidden;
  opacity: 0;
}

.bar {
  position: absolute;
  inset-inline: 0;
  align-items: center;
  color: #fff;
}
/* Dark on a light screen, and light on a dark one. */
.bar[data-on-dark='false'] {
  mix-blend-mode: difference;
}

.status-bar {
  top: 0;
  display: flex;
  gap: 4px;
  height: var(--status-bar);
  padding: 4px 26px 0;
  font: 13px Inter-Medium;
  pointer-events: none;
}
.status-bar::before {
  content: attr(data-time);
  flex: 1;
}

.navigation-bar {
  bottom: 0;
  display: grid;
  grid-template-columns: repeat(5, 1fr);
}
.navigation-bar button {
  display: grid;
  place-items: center;
  height: var(--navigation-bar);
  opacity: 0.75;
}
.navigation-bar button:first-child {
  grid-column: 2;
}

#folding-panel {
  inset: auto 8px calc(var(--navigation-bar) + 4px);
  width: auto;
  max-height: 78%;
  padding: 0;
  border: 0;
  border-radius: 22px;
  box-shadow: 0 8px 40px #0006;
}
