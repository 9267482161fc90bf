@font-face {
  font-family: Poppins-Regular;
  src: url('../../src/assets/fonts/Poppins-Regular.ttf');
}

@font-face {
  font-family: Poppins-Medium;
  src: url('../../src/assets/fonts/Poppins-Medium.ttf');
}

@font-face {
  font-family: Poppins-SemiBold;
  src: url('../../src/assets/fonts/Poppins-SemiBold.ttf');
}

html {
  height: 100%;
  background: #e4e9e7;
}

/* The transform makes sheets, which are fixed to the viewport, stay in the phone frame. */
body {
  max-width: 430px;
  height: 100%;
  margin: 0 auto;
  transform: translateZ(0);
}

#app {
  display: flex;
  height: 100%;
  overflow: hidden;
}

.panel {
  position: fixed;
  top: 0;
  left: 100%;
  z-index: 10000;
  margin-left: 24px;
  font:
    13px/1.5 Poppins-Regular,
    sans-serif;
}
.panel summary {
  padding: 8px 0;
  cursor: pointer;
}
.panel form {
  display: grid;
  gap: 10px;
  width: 220px;
  padding: 14px;
  border-radius: 14px;
  background: #fff;
  box-shadow: 0 6px 20px #0002;
}
.panel select {
  width: 100%;
}

/* At phone width the panel shrinks to a tab on the top edge. */
@media (max-width: 979px) {
  .panel {
    left: 50%;
    margin: 0;
    transform: translateX(-50%);
  }
  .panel summary {
    width: 48px;
    height: 8px;
    margin: 0 auto;
    padding: 0;
    overflow: hidden;
    border-radius: 0 0 8px 8px;
    background: #94a3b8;
    color: transparent;
  }
}
