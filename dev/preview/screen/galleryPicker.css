.gallery-picker {
  position: absolute;
  inset: 0;
  display: flex;
  align-items: end;
  background: #0008;
}
.gallery-picker section {
  display: flex;
  flex: 1;
  flex-direction: column;
  max-height: 90%;
  padding-bottom: var(--navigation-bar);
  border-radius: 28px 28px 0 0;
  background: var(--surface);
}
.gallery-picker :is(header, footer) {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 14px 16px;
}
.gallery-picker header {
  padding-left: 24px;
}
.gallery-picker p {
  color: var(--soft);
  font-size: 13px;
}
.gallery-picker :is(header, footer) button {
  min-height: 48px;
  padding: 0 16px;
  border-radius: 24px;
  color: var(--accent);
  font-family: Inter-SemiBold;
}
.gallery-picker footer button:last-child {
  padding: 0 36px;
  background: var(--accent);
  color: var(--surface);
}

.gallery-grid {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: 3px;
  overflow-y: auto;
}
.gallery-grid button {
  position: relative;
  background: var(--tint);
}
.gallery-grid img {
  display: block;
  width: 100%;
  aspect-ratio: 1;
  object-fit: cover;
}
.gallery-grid span {
  position: absolute;
  top: 8px;
  left: 8px;
  width: 24px;
  height: 24px;
  border: 2px solid #fff;
  border-radius: 50%;
  color: var(--surface);
  font: 12px/20px Inter-SemiBold;
}
.gallery-grid [aria-checked='true'] img {
  scale: 0.84;
  border-radius: 14px;
}
.gallery-grid [aria-checked='true'] span {
  background: var(--accent);
}

.sample-files {
  overflow-y: auto;
}
.sample-files h3 {
  margin: 0;
  padding: 4px 24px;
  color: var(--accent);
  font: 13px Inter-SemiBold;
}
.sample-files button {
  width: 100%;
  min-height: 56px;
  padding: 8px 24px;
  text-align: left;
}
.sample-files small {
  display: block;
  color: var(--soft);
  font-size: 13px;
}
