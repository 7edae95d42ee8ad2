body {
  margin: 0;
  background: #dbe3e5;
  color: #10262e;
  font:
    14px/1.45 system-ui,
    sans-serif;
}
#root {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  gap: 32px;
  padding: 24px;
}
iframe {
  width: 390px;
  height: min(844px, 100vh - 48px);
  border: 0;
  border-radius: 28px;
  background: #f3f6f7;
  box-shadow: 0 8px 32px #10262e26;
}
@media (min-width: 900px) {
  iframe {
    position: sticky;
    top: 24px;
  }
}
main {
  flex: 1 1 400px;
  max-width: 900px;
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(340px, 1fr));
  gap: 12px;
}
h1,
main > p,
.wide {
  grid-column: 1 / -1;
  margin: 0;
}
h2 {
  margin: 0 0 8px;
  font-size: 16px;
}
p {
  margin: 4px 0;
}
pre {
  white-space: pre-wrap;
}
small {
  color: #566b73;
  font-size: 12px;
  font-weight: 400;
}
section {
  padding: 16px;
  border-radius: 16px;
  background: #fff;
}
button {
  border: 1px solid #dbe3e5;
  border-radius: 10px;
  background: #fff;
  color: inherit;
  font: inherit;
  cursor: pointer;
}
button:hover,
button:focus {
  border-color: #0b6477;
}
.copy {
  padding: 2px 8px;
  background: #e0f0f3;
  color: #0b6477;
  font-weight: 600;
  user-select: all;
}
.tray {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(130px, 1fr));
  gap: 8px;
  margin-top: 12px;
}
.tray button {
  display: flex;
  flex-direction: column;
  align-items: center;
  padding: 8px;
}
.tray img {
  width: 100%;
  height: 80px;
  object-fit: contain;
}
