.workspace {
  display: flex;
  flex: 1;
  gap: 32px;
  align-items: center;
  justify-content: center;
  padding: 0 16px;
  background: var(--inset);
}
.phone {
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 48px);
  border: 10px solid #111;
  border-radius: 36px;
  background: var(--page);
  box-shadow: 0 20px 60px rgb(0 0 0 / 25%);
}
.panel {
  box-sizing: border-box;
  width: 400px;
  max-height: 100vh;
  padding: 16px 0;
  overflow: auto;
}
.panel h1 {
  margin: 0;
  font: 24px Inter-Bold;
}
.panel h2 {
  margin: 0 0 8px;
  color: var(--secondary);
  font: 12px Inter-SemiBold;
  text-transform: uppercase;
}
.panel p {
  margin: 4px 0;
  color: var(--secondary);
}
.panel section {
  margin-top: 12px;
  padding: 14px 16px;
  border-radius: 16px;
  background: var(--page);
}
.panel .row {
  display: flex;
  gap: 8px;
  align-items: center;
  justify-content: space-between;
  min-height: 36px;
}
.panel code {
  user-select: all;
}
.panel a {
  color: var(--action);
}
.panel button,
.panel select,
.panel input[type='text'] {
  max-width: 240px;
  padding: 5px 10px;
  border: 1px solid var(--hairline);
  border-radius: 8px;
  background: var(--inset);
  font: inherit;
}
.panel button,
.panel summary {
  cursor: pointer;
}
.panel details p {
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
