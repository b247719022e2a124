main {
  display: flex;
  flex: 1;
  gap: 32px;
  justify-content: center;
  box-sizing: border-box;
  padding: 20px 24px;
  background: #e4e4ec;
  color: #1a1a1e;
  font:
    14px/20px 'Instrument Sans',
    system-ui,
    sans-serif;
}
iframe {
  flex: none;
  max-height: calc(100vh - 60px);
  border: 10px solid #1a1a1e;
  border-radius: 36px;
  background: #1a1a1e;
}
aside {
  flex: 1;
  max-width: 680px;
  overflow-y: auto;
}
header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  margin-bottom: 16px;
}
h1 {
  margin: 0;
  font-size: 20px;
}
h2 {
  margin: 0;
  color: #5e5e64;
  font-size: 12px;
  letter-spacing: 1px;
  text-transform: uppercase;
}
a {
  padding: 10px 16px;
  border-radius: 12px;
  background: #16734c;
  color: #fff;
  font-weight: 600;
  text-decoration: none;
}
.sections {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(290px, 1fr));
  gap: 12px;
}
section {
  display: flex;
  flex-direction: column;
  gap: 8px;
  padding: 16px;
  border-radius: 16px;
  background: #fff;
}
label,
li {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  min-height: 28px;
}
select,
input[type='text'] {
  box-sizing: border-box;
  width: 55%;
  height: 28px;
  padding: 0 6px;
  border: 1px solid #8a8694;
  border-radius: 8px;
  background: #fff;
  font: inherit;
}
input[type='checkbox'] {
  width: 18px;
  height: 18px;
  accent-color: #16734c;
}
button {
  padding: 6px 12px;
  border: 0;
  border-radius: 8px;
  background: #e3f5ec;
  color: #16734c;
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}
button:disabled {
  background: #ebebf0;
  color: #5e5e64;
  cursor: default;
}
p {
  margin: 0;
  color: #5e5e64;
  font-size: 12px;
  line-height: 16px;
  overflow-wrap: anywhere;
}
ul {
  display: grid;
  gap: 4px;
  margin: 0;
  padding: 0;
}
li span {
  flex: 1;
}
