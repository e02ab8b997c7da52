.system-settings {
  display: grid;
  align-content: start;
  gap: 8px;
  height: 100%;
  padding: var(--status-bar) 16px var(--navigation-bar);
  overflow-y: auto;
  background: var(--ground);
}
.system-settings h1 {
  margin: 24px 8px 20px;
  font: 32px Inter-Regular;
}
.system-settings h2 {
  display: grid;
  justify-items: center;
  gap: 10px;
  margin-bottom: 20px;
  font: 20px Inter-Medium;
}
.system-settings h2 img {
  width: 72px;
  height: 72px;
  padding: 10px;
  border-radius: 20px;
  background: #fff;
}
.system-settings p {
  margin: 8px;
  color: var(--soft);
}

.navigate-up {
  width: 48px;
  height: 48px;
}

.setting {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 68px;
  padding: 0 20px;
  border-radius: 22px;
  background: var(--surface);
  font-size: 17px;
  cursor: pointer;
}
.setting input {
  width: 52px;
  height: 32px;
  appearance: none;
  border-radius: 16px;
  background: radial-gradient(circle, #fff 11px, transparent 12px) left / 32px no-repeat #7b828c;
  cursor: pointer;
  transition: background 120ms;
}
.setting input:checked {
  background-color: #3566c4;
  background-position: right;
}
