.overlay {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  gap: 10px;
  padding: calc(var(--status-bar) + 20px) 24px calc(var(--navigation-bar) + 8px);
  background: #182542;
  color: #f4f7f3;
  text-align: center;
}
.overlay header {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  font: 20px Outfit-SemiBold;
}
.overlay header img {
  width: 30px;
  height: 30px;
}
.overlay h1 {
  font-size: 28px;
  line-height: 1.25;
}
.overlay :is(p, small, h2) {
  color: #b2bfda;
}
.overlay small {
  font-size: 13px;
  text-wrap: balance;
}
.overlay button {
  flex: none;
  height: 52px;
  border-radius: 26px;
  background: #f4a62a;
  color: #241a05;
  font: 16px Inter-SemiBold;
}

.overlay-body {
  display: grid;
  flex: 1;
  align-content: safe center;
  justify-items: center;
  gap: 10px;
  overflow: hidden auto;
}

.overlay-countdown {
  position: relative;
  display: grid;
  place-content: center;
  width: 256px;
  height: 256px;
  margin-block: 3.5vh;
}
.overlay-countdown svg {
  position: absolute;
  inset: 0;
  rotate: -90deg;
}
.overlay-countdown circle {
  cx: 128px;
  cy: 128px;
  r: 124px;
  fill: none;
  stroke: #ffffff1f;
  stroke-width: 8;
}
.overlay-countdown circle + circle {
  stroke: #f4a62a;
  stroke-linecap: round;
}
.overlay-countdown h2 {
  font: 11px Inter-SemiBold;
  letter-spacing: 0.1em;
  text-transform: uppercase;
}
.overlay [role='timer'] {
  font: 44px Outfit-SemiBold;
  font-variant-numeric: tabular-nums;
}

.overlay[data-compact='true'] {
  padding-block: var(--status-bar) var(--navigation-bar);

  .full-only {
    display: none;
  }
  .overlay-body {
    gap: 6px;
  }
  .overlay-countdown {
    height: auto;
    margin-block: 10px;
  }
  [role='timer'] {
    color: #b2bfda;
    font-size: 28px;
  }
}
