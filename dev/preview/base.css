@font-face {
  font-family: Outfit-SemiBold;
  src: url('../../assets/fonts/Outfit-SemiBold.ttf');
}
@font-face {
  font-family: Inter-Regular;
  src: url('../../assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter-Medium;
  src: url('../../assets/fonts/Inter-Medium.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('../../assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('../../node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}
body {
  font:
    15px Inter-Regular,
    sans-serif;
  font-synthesis: none;
  -webkit-font-smoothing: antialiased;
}
/* On Android a field of several lines grows with its text. */
textarea {
  field-sizing: content;
}
pre {
  margin: 0;
  padding: 48px 24px;
  white-space: pre-wrap;
}

[data-scheme='light'] {
  color-scheme: light;
  --desk: #e4e5de;
  --ground: #f3f4f7;
  --surface: #fff;
  --line: #dfe1dc;
  --ink: #1f2724;
  --soft: #5a655f;
  --accent: #146f56;
  --tint: #daf0e7;
}
[data-scheme='dark'] {
  color-scheme: dark;
  --desk: #222826;
  --ground: #121417;
  --surface: #1a1f1e;
  --line: #343d39;
  --ink: #f3f5f1;
  --soft: #a6b2ac;
  --accent: #5cc9a2;
  --tint: #17362c;
}

/* The simulation's own parts. Nothing here may reach the app inside it. */
:where(.simulated, .simulated *) {
  box-sizing: border-box;
  margin: 0;
}
:where(.simulated) {
  color: var(--ink);
  line-height: 1.4;
}
:where(.simulated :is(h1, h2)) {
  font-family: Outfit-SemiBold;
  font-weight: normal;
}
:where(.simulated button) {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}
.simulated button:active {
  opacity: 0.7;
}
.simulated button:disabled {
  opacity: 0.4;
  cursor: default;
}
