.system-banner,
.system-dialog form {
  display: grid;
  box-sizing: border-box;
  border: 0;
  border-radius: 20px;
  box-shadow: 0 8px 32px rgb(0 0 0 / 30%);
  background: Canvas;
  color: CanvasText;
  font:
    15px/1.4 system-ui,
    sans-serif;
}

.system-banner {
  position: fixed;
  z-index: 10000;
  inset: 8px 8px auto;
  width: min(374px, 100% - 16px);
  margin: auto;
  padding: 12px 16px;
  text-align: start;
  cursor: pointer;
}

.system-dialog {
  position: static;
  width: 280px;
  padding: 0;
  border: 0;
  overflow: visible;
  background: none;
}

.system-dialog:modal {
  position: fixed;
}

.system-dialog form {
  gap: 12px;
  padding: 20px;
}

.system-dialog label {
  display: flex;
  align-items: center;
  gap: 12px;
}

.system-dialog :is(button, input:not([type='checkbox'])) {
  flex: 1;
  min-height: 44px;
  font: inherit;
}
