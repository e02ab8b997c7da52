.other-app {
  display: flex;
  flex-direction: column;
  gap: 14px;
  height: 100%;
  padding: calc(var(--status-bar) + 12px) 20px calc(var(--navigation-bar) + 8px);
  background: var(--ground);
}
.other-app[inert] {
  visibility: hidden;
}
.other-app :is(h1, h2) {
  display: flex;
  align-items: center;
  gap: 12px;
  font: 18px Inter-SemiBold;
}
.other-app h2 {
  justify-content: space-between;
}
.other-app :is(h2 span, p) {
  color: var(--soft);
  font: 13px Inter-Regular;
  text-align: center;
}
.other-app :is(svg, textarea) {
  flex: 1;
  min-height: 0;
  padding: 16px;
  border: 0;
  border-radius: 16px;
  background: var(--surface);
  color: inherit;
  font: inherit;
  resize: none;
}

.orders {
  display: flex;
  gap: 12px;
}
.orders button {
  flex: 1;
  height: 48px;
  border-radius: 12px;
  background: #17795a;
  color: #fff;
  font-family: Inter-SemiBold;
}
.orders button:first-child {
  background: #bf3d2b;
}
