.launcher {
  display: flex;
  flex-direction: column;
  height: 100%;
  padding: calc(var(--status-bar) + 6vh) 14px calc(var(--navigation-bar) + 12px);
  background:
    radial-gradient(130% 42% at 50% 104%, #c9773a, #8c4a5a99 55%, transparent),
    linear-gradient(#16263f, #35507a);
  color: #fff;
  text-align: center;
}
.launcher h1 {
  font-size: 52px;
  line-height: 1.15;
}
.launcher button {
  display: grid;
  justify-items: center;
  gap: 6px;
  font-size: 12px;
}
.launcher button span {
  max-width: 100%;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.launcher-grid {
  display: grid;
  flex: 1;
  grid-template-columns: repeat(4, minmax(0, 1fr));
  align-content: start;
  gap: 24px 0;
  margin-top: 6vh;
  overflow-y: auto;
}

.launcher-dock {
  display: flex;
  align-self: center;
  gap: 32px;
  padding: 16px 28px 12px;
  border-radius: 30px;
  background: #10182866;
}
.launcher-dock :first-child img {
  padding: 8px;
  border-radius: 16px;
  background: #f8f7f3;
}
