.notification-scrim {
  position: absolute;
  inset: 0;
  display: grid;
  place-items: center;
  background: #0009;
}

.notification-prompt {
  display: grid;
  justify-items: center;
  gap: 4px;
  width: min(320px, 86%);
  padding: 24px;
  border-radius: 28px;
  background: var(--ground);
  text-align: center;
}
.notification-prompt p {
  margin: 10px 0 18px;
  font-size: 19px;
}
.notification-prompt button {
  width: 100%;
  min-height: 56px;
  border-radius: 12px;
  background: #d7e3ff;
  color: #0b1f47;
  font-family: Inter-Medium;
}

.shade-handle {
  position: absolute;
  top: 7px;
  left: calc(50% - 28px);
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 2px;
  width: 56px;
  height: 26px;
  border-radius: 13px;
  background: var(--surface);
  box-shadow: 0 1px 4px #0004;
}
.shade-handle img {
  width: 16px;
}

.shade {
  position: absolute;
  inset: calc(var(--status-bar) + 4px) 10px auto;
  display: grid;
  gap: 6px;
  padding: 0;
}

.notification {
  display: flex;
  border-radius: 24px;
  background: var(--surface);
  box-shadow: 0 6px 24px #0005;
  font-size: 14px;
}
.notification > :first-child {
  display: flex;
  flex: 1;
  align-items: center;
  gap: 12px;
  padding: 14px 0 14px 16px;
  color: var(--soft);
  text-align: start;
  overflow-wrap: anywhere;
}
.notification > :nth-child(2) {
  width: 48px;
  color: var(--soft);
}
.notification img {
  width: 36px;
}
.notification strong {
  display: block;
  color: var(--ink);
  font: 15px / 1.4 Inter-SemiBold;
}
