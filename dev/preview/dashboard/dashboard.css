@import '../fonts.css';

* {
  box-sizing: border-box;
}
body {
  margin: 0;
  background: #06080f;
  color: #fff;
  font:
    14px/1.4 Inter-Regular,
    sans-serif;
}
h1,
h2,
p {
  margin: 0;
}
h1 {
  font: 22px Inter-ExtraBold;
  letter-spacing: -0.5px;
}
h2 {
  font: 14px/1.4 Inter-SemiBold;
}
a {
  color: #8dbbf2;
}
.secondary {
  color: #b8c3d9;
}
.failure {
  color: #ff8a80;
}

.dashboard {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  align-items: flex-start;
  gap: 24px;
  padding: 20px;
}
.column {
  display: grid;
  gap: 14px;
}
.panel {
  width: 300px;
}
.card {
  display: grid;
  gap: 10px;
  padding: 14px 16px;
  border: 1px solid #ffffff21;
  border-radius: 16px;
  background: #ffffff0d;
  overflow-wrap: anywhere;
}
.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}
.row h2 {
  margin-right: auto;
}
.mail {
  display: grid;
  gap: 4px;
  padding-top: 8px;
  border-top: 1px solid #ffffff1a;
  justify-items: start;
}

button {
  padding: 6px 12px;
  border: 1px solid #ffffff21;
  border-radius: 999px;
  background: #ffffff14;
  color: inherit;
  font: 13px Inter-SemiBold;
  cursor: pointer;
}
button:hover:enabled {
  filter: brightness(1.25);
}
button:disabled {
  opacity: 0.45;
  cursor: default;
}
button.primary {
  padding: 12px;
  border-color: transparent;
  background: #2f74cc;
  font-size: 15px;
}

.device {
  display: grid;
  gap: 8px;
  align-content: start;
}
.frame {
  box-sizing: content-box;
  overflow: hidden;
  border: 2px solid #ffffff21;
  border-radius: 14px;
  background: #000;
}
.frame iframe {
  display: block;
  border: 0;
  transform-origin: top left;
}
.tv {
  width: 628px;
}
.tv .frame {
  width: 624px;
  height: 351px;
}
.tv iframe {
  width: 960px;
  height: 540px;
  transform: scale(0.65);
}
.phone .frame {
  width: 390px;
  height: 800px;
  border-radius: 32px;
}
.phone iframe {
  width: 390px;
  height: 800px;
}
