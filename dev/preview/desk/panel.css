.panel {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 18px;
  padding: 22px 20px;
  background: var(--surface);
  font-size: 13px;
}
.panel h1 {
  display: flex;
  align-items: center;
  gap: 10px;
  margin-bottom: 6px;
  font-size: 22px;
}
.panel h1 img {
  width: 32px;
  height: 32px;
}
.panel header p {
  color: var(--soft);
  font-size: 12px;
}
.panel h2 {
  margin-bottom: 8px;
  color: var(--soft);
  font: 11px Inter-SemiBold;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}

.readout {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  padding: 12px 0;
  border-block: 1px solid var(--line);
  font: 17px Outfit-SemiBold;
}
.readout span {
  padding: 5px 10px;
  border-radius: 99px;
  background: #fdefcf;
  color: #7a4e00;
  font: 12px Inter-Medium;
}
.readout [data-health='running'] {
  background: var(--tint);
  color: var(--accent);
}

.controls {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  gap: 8px;
}
.controls > :is(form, select, :only-child) {
  grid-column: 1 / -1;
}
.controls form {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.controls input {
  flex: 1 1 200px;
  min-width: 0;
}
.controls :is(.control, input, select) {
  min-height: 44px;
  padding: 0 10px;
  border: 1px solid var(--line);
  border-radius: 12px;
  background: var(--surface);
  color: inherit;
  font: 13px Inter-Medium;
}
.control {
  display: flex;
  align-items: center;
  gap: 7px;
  text-align: left;
}
.controls .control:hover:enabled {
  border-color: var(--accent);
}
.controls .control[aria-pressed='true'] {
  border-color: var(--accent);
  background: var(--tint);
  color: var(--accent);
}
