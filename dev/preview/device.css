@import './fonts.css';

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: #000;
}
#root {
  display: flex;
  flex-direction: column;
}
/* The apps draw their own focus, and devices have no scroll bars. */
* {
  outline: none;
  scrollbar-width: none;
}

.notification {
  position: fixed;
  inset: 8px 8px auto;
  z-index: 10000;
  display: grid;
  gap: 2px;
  padding: 12px 16px;
  border: 0;
  border-radius: 18px;
  background: #eef1f7;
  box-shadow: 0 8px 24px #0008;
  color: #1f2937;
  font: 14px/1.35 Inter-Regular;
  text-align: left;
}
.notification strong {
  font: 14px/1.35 Inter-SemiBold;
}

.foreground-app {
  position: fixed;
  inset: 0;
  z-index: 10000;
  display: grid;
  place-content: center;
  gap: 12px;
  background: #101014;
  color: #b8c3d9;
  font: 18px Inter-Regular;
  text-align: center;
}
.foreground-app strong {
  color: #fff;
  font: 64px Inter-ExtraBold;
}
.notice {
  position: fixed;
  inset: auto 0 40px;
  z-index: 10001;
  width: fit-content;
  max-width: 70%;
  margin: auto;
  padding: 12px 24px;
  border-radius: 24px;
  background: #303036;
  color: #fff;
  font: 16px/1.4 Inter-Medium;
}
