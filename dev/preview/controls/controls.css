:root {
  color-scheme: light dark;
}

body {
  margin: 0;
  background: light-dark(#f4f2ea, #24242b);
  font:
    14px/1.5 Poppins-Regular,
    sans-serif;
}

main {
  display: flex;
  flex-wrap: wrap;
  gap: 40px;
  align-items: center;
  justify-content: center;
  min-height: 100vh;
}

iframe {
  width: 390px;
  height: clamp(568px, 100vh - 44px, 844px);
  border: 10px solid #000;
  border-radius: 48px;
  background: Canvas;
}

aside {
  display: grid;
  gap: 12px;
  width: 360px;
}

h1,
h2 {
  width: 100%;
  margin: 0;
  font:
    14px Poppins-SemiBold,
    sans-serif;
}

h1 {
  font-size: 20px;
}

section {
  display: flex;
  flex-wrap: wrap;
  gap: 8px 16px;
  align-items: center;
  padding: 14px 16px;
  border-radius: 14px;
  background: Canvas;
}

p,
small {
  margin: 0;
  color: light-dark(#5f5f6b, #b0b0b0);
  font-size: 12px;
}

[role='alert'] {
  color: light-dark(#c62828, #ff8a80);
}

output {
  color: CanvasText;
  font:
    22px Poppins-SemiBold,
    sans-serif;
  letter-spacing: 2px;
  user-select: all;
}

label {
  display: flex;
  gap: 6px;
  align-items: center;
}

button,
select {
  padding: 7px 10px;
  border: 1px solid light-dark(#e8e5da, #444);
  border-radius: 8px;
  background: none;
  font: inherit;
  text-align: start;
  cursor: pointer;
}

button:hover {
  background: light-dark(#fff6c7, #38310c);
}

.logins small {
  display: block;
}

.logins {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 6px;
  width: 100%;
}
