.desktop {
  display: flex;
  justify-content: center;
  align-items: center;
  gap: 48px;
  height: 100%;
  background: #f1f5f9;
  color: #1e293b;
  font:
    14px/1.45 system-ui,
    sans-serif;
}
.desktop iframe {
  flex: none;
  max-height: calc(100vh - 44px);
  border: 10px solid #0f172a;
  border-radius: 42px;
  background: #0f172a;
  box-shadow: 0 20px 50px #0f172a40;
}
.desktop aside {
  box-sizing: border-box;
  width: 440px;
  height: 100%;
  padding: 24px 0;
  overflow-y: auto;
}
.desktop h1 {
  margin: 0 0 12px;
  font-size: 20px;
}
.desktop h2 {
  margin: 0 0 6px;
  font-size: 14px;
}
.desktop section {
  margin-top: 12px;
  padding: 12px 16px;
  border: 1px solid #e2e8f0;
  border-radius: 12px;
  background: #fff;
}
.desktop p {
  margin: 0;
  color: #475569;
}
.desktop ul {
  max-height: 260px;
  margin: 0;
  padding: 0;
  overflow-y: auto;
}
.desktop li {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 4px 0;
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}
.desktop img {
  width: 96px;
  border-radius: 6px;
}
.desktop code {
  color: #047857;
  font-size: 20px;
  font-weight: bold;
  user-select: all;
}
.desktop a {
  color: #047857;
}
.desktop :is(button, select) {
  flex: none;
  padding: 6px 10px;
  border: 1px solid #8391a7;
  border-radius: 8px;
  background: #fff;
  color: inherit;
  font: inherit;
}
.desktop .toolbar {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.desktop .switches {
  display: grid;
  grid-template-columns: auto auto;
  gap: 4px;
  accent-color: #047857;
  font-size: 13px;
}
