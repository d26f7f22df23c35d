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

/* A multiline input grows with its text, as on a phone. */
textarea {
  field-sizing: content;
}

/* A phone draws no focus ring around a text field. */
input:focus,
textarea:focus {
  outline: none;
}

/* react-native-safe-area-context measures the padding of this element. */
body > [style*='safe-area-inset-top'] {
  padding: 50px 0 28px !important;
}

.fill {
  position: absolute;
  inset: 0;
}

.system-bar {
  position: fixed;
  z-index: 100000;
  color: #fff;
  mix-blend-mode: difference;
  pointer-events: none;
}

.status-bar {
  inset: 17px 30px auto 38px;
  display: flex;
  align-items: center;
  justify-content: space-between;
}

.status-bar::before {
  content: '9:41';
  font: 15px Inter-Bold;
}

.status-bar::after {
  /* The signal, wifi and battery glyphs. */
  content: '\F08BE\F05A9\F0079';
  font: 16px MaterialDesignIcons;
  letter-spacing: 3px;
}

.home-bar {
  inset: auto calc(50% - 67px) 8px;
  height: 5px;
  border-radius: 3px;
  background: currentColor;
}

.map {
  overflow: hidden;
  isolation: isolate;
  touch-action: none;
  user-select: none;
}

.map-marker {
  position: absolute;
  display: flex;
  width: max-content;
  transform: translate(-50%, -50%);
  cursor: pointer;
}

.camera {
  background: radial-gradient(circle at 50% 38%, #373d49, #101216 75%);
}

.camera[data-torch='true'] {
  background: radial-gradient(circle at 50% 38%, #8a8f99, #181b21 75%);
}

.camera-code {
  position: absolute;
  top: 54%;
  left: 50%;
  display: flex;
  padding: 12px;
  border-radius: 10px;
  background: #e4e4e4;
  transform: translate(-50%, -50%) rotate(-4deg);
}

.date-picker {
  display: grid;
  align-items: end;
  background: #0008;
  color-scheme: light;
  font: 16px Inter-Bold;
}

.date-picker[data-scheme='dark'] {
  color-scheme: dark;
}

.date-picker form {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 16px 12px;
  padding: 24px 20px 44px;
  border-radius: 24px 24px 0 0;
  background: light-dark(#fff, #21252e);
  color: light-dark(#111827, #f0f2f5);
}

.date-picker label {
  display: grid;
  grid-column: span 2;
  gap: 16px;
}

.date-picker :is(input, button) {
  height: 48px;
  padding: 0 16px;
  border: 1px solid #8885;
  border-radius: 14px;
  background: none;
  color: inherit;
  font: inherit;
}

.date-picker button[type='submit'] {
  background: #2f5fcc;
  color: #fff;
}
