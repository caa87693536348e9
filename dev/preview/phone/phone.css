html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
  flex-direction: column;
}

* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* react-native-safe-area-context measures the insets as the padding of this element. */
body > div[style*='safe-area-inset'] {
  padding: 44px 0 24px !important;
}

.camera-cutout,
.home-indicator {
  position: fixed;
  z-index: 20000;
  left: 50%;
  border-radius: 20px;
  translate: -50%;
  pointer-events: none;
}

.camera-cutout {
  top: 9px;
  width: 96px;
  height: 26px;
  background: #000;
}

.home-indicator {
  bottom: 8px;
  width: 120px;
  height: 4px;
  background: #888;
}

/* A multiline TextInput grows with its text on a phone. */
textarea {
  field-sizing: content;
}
