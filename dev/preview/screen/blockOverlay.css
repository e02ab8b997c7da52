/* Follows res/layout/overlay_*.xml. Line heights and text padding are the fonts' own metrics. */
.overlay {
  --sp: calc(1px * var(--text-scale, 1));
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  padding: 0 24px 12px;
  border: 0 solid transparent;
  background: #182542;
  color: #f4f7f3;
  line-height: 1.21;
  text-align: center;
}
.overlay:not([data-form='full']) .full-only {
  display: none;
}
.overlay header {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  margin-top: 4px;
  font: calc(20 * var(--sp)) / 1.39 Outfit-SemiBold;
}
.overlay header img {
  width: 32px;
  height: 32px;
}
.overlay :is(h1, .overlay-figure) {
  padding-bottom: 0.13em;
  font: calc(28 * var(--sp)) / 1.26 Outfit-SemiBold;
}
.overlay h1 {
  margin-top: 8px;
}
.overlay h1 span {
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 3;
}
.overlay :is(p, small, strong, h2) {
  padding-block: 0.14em 0.08em;
}
.overlay p {
  margin-top: 8px;
  font-size: calc(15 * var(--sp));
}
.overlay small {
  color: #b2bfda;
  font-size: calc(13 * var(--sp));
}
.overlay button {
  flex: none;
  min-height: 52px;
  border-radius: 26px;
  font: calc(16 * var(--sp)) Inter-SemiBold;

  &.overlay-action {
    margin-top: 8px;
    background: #f4a62a;
    color: #241a05;
  }
  &.overlay-answer {
    margin-top: 12px;
    border: 1px solid;
  }
  &.overlay-help {
    min-height: 48px;
  }
}

.overlay-body {
  display: grid;
  flex: 1;
  align-content: safe center;
  justify-items: center;
  padding-block: 12px;
  overflow: hidden auto;
}
.overlay-note {
  margin-top: 8px;
}

.overlay-panel {
  display: grid;
  justify-self: stretch;
  margin-top: 8px;
  padding: 12px 20px;
  border-radius: 22px;
  background: #2a3651;
}
.overlay .overlay-panel .overlay-figure {
  font-size: 36px;
}
.overlay-card {
  grid-template-columns: 40px 1fr;
  align-items: center;
  gap: 12px;
  font-variant-numeric: tabular-nums;
  text-align: start;

  div {
    display: grid;
  }
  strong {
    font: calc(15 * var(--sp)) / 1.21 Inter-SemiBold;
  }
  svg {
    border-radius: 50%;
    background: #f4a62a;
    fill: none;
    stroke: #241a05;
    stroke-linecap: round;
    stroke-linejoin: round;
    stroke-width: 1.8;
  }
}

.overlay-countdown {
  position: relative;
  display: grid;
  place-content: center;
  margin-top: 16px;
  color: #b2bfda;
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
  font: calc(11 * var(--sp)) Inter-SemiBold;
  letter-spacing: 0.1em;
  text-transform: uppercase;
}
.overlay .overlay-figure {
  font-variant-numeric: tabular-nums;
  letter-spacing: 0.01em;
}

.overlay[data-form='full'] {
  padding-top: 12px;

  .overlay-body {
    padding-block: 8px;
  }
  h1 {
    margin-top: 12px;
  }
  p {
    color: #b2bfda;
  }
  .overlay-countdown {
    width: 256px;
    height: 256px;
    margin-top: 24px;
  }
  .overlay-countdown .overlay-figure {
    color: #f4f7f3;
    font-size: 44px;
  }
  .overlay-panel {
    margin-top: 24px;
  }
  .overlay-note {
    margin-top: 24px;
    font-size: calc(15 * var(--sp));
  }
}

.overlay[data-form='compact'] h1 {
  font-size: 28px;
}

.overlay[data-form='short'] {
  padding-bottom: 8px;

  .overlay-body {
    padding-block: 8px;
  }
  h1,
  p {
    margin-top: 0;
  }
  h1 {
    font-size: 24px;
  }
  h1 span {
    -webkit-line-clamp: 2;
  }
  .overlay-countdown {
    margin-top: 8px;
  }
  .overlay-countdown .overlay-figure {
    font-size: 28px;
  }
}
