@font-face {
  font-family: 'Inter-Regular';
  src: url('../../src/shared/assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: 'Inter-Medium';
  src: url('../../src/shared/assets/fonts/Inter-Medium.ttf');
}
@font-face {
  font-family: 'Inter-SemiBold';
  src: url('../../src/shared/assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: 'Inter-Bold';
  src: url('../../src/shared/assets/fonts/Inter-Bold.ttf');
}
@font-face {
  font-family: 'BarlowSemiCondensed-Medium';
  src: url('../../src/shared/assets/fonts/BarlowSemiCondensed-Medium.ttf');
}
@font-face {
  font-family: 'BarlowSemiCondensed-SemiBold';
  src: url('../../src/shared/assets/fonts/BarlowSemiCondensed-SemiBold.ttf');
}
@font-face {
  font-family: 'MaterialDesignIcons';
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: #070b16;
  color: #f4f8ff;
  color-scheme: dark;
  font: 14px 'Inter-Regular';
}
#root {
  display: flex;
}
* {
  scrollbar-width: none;
}
input,
textarea {
  outline: none;
  caret-color: #19c3ff;
}

.status-bar {
  position: fixed;
  top: 0;
  left: 0;
  right: 0;
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 0 32px;
  font: 15px 'Inter-SemiBold';
  pointer-events: none;
}
.status-bar .icons {
  font: 17px 'MaterialDesignIcons';
  letter-spacing: 3px;
}
.home-bar {
  position: fixed;
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: #f4f8ff;
  pointer-events: none;
}

.workbench {
  flex: 1;
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 48px;
  background: #1b2030;
}
.workbench iframe {
  width: 390px;
  height: min(844px, 100vh - 40px);
  border: 8px solid #000;
  border-radius: 52px;
}
.controls {
  width: 260px;
  display: grid;
  gap: 12px;
}
.controls h1 {
  margin: 0;
  font: 20px 'Inter-Bold';
}
.controls label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  color: #a9b6cf;
}
.controls select {
  max-width: 160px;
}
.controls input {
  accent-color: #19c3ff;
}
