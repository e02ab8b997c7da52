.desk {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: clamp(16px, 4vw, 64px);
  height: 100%;
  padding: 0 16px;
  background: var(--desk);
}

.handset {
  position: relative;
  flex: none;
  padding: 10px;
  border-radius: 48px;
  background: #0b0d0c;
  box-shadow:
    0 0 0 1.5px #59605d,
    0 28px 60px -18px #0007;
}
.handset::after {
  content: '';
  position: absolute;
  inset: 0;
  border: 10px solid #0b0d0c;
  border-radius: inherit;
  pointer-events: none;
}
.handset iframe {
  display: block;
  width: 390px;
  height: min(844px, 100vh - 52px);
  border: 0;
  border-radius: 38px;
  background: var(--ground);
}

.desk-panel {
  width: 372px;
  max-height: calc(100vh - 32px);
  overflow-y: auto;
  border-radius: 22px;
}
