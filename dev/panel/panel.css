body {
  margin: 0;
  background: #232833;
  color: #f0f2f5;
  color-scheme: dark;
  font: 13px/1.4 Inter-Regular;
}

main {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 40px;
  padding: 20px;
}

iframe {
  position: sticky;
  top: 20px;
  width: 390px;
  height: min(844px, 100vh - 60px);
  border: 10px solid #05070a;
  border-radius: 54px;
  background: #0b0e14;
  box-shadow: 0 0 0 2px #4a5160;
  color-scheme: light dark;
}

aside {
  display: grid;
  align-content: start;
  gap: 12px;
  width: min(500px, 100%);
}

section {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 10px;
  padding: 14px 16px;
  border-radius: 16px;
  background: #171b24;
}

h1,
h2,
p {
  margin: 0;
}

h1 {
  font: 22px Inter-ExtraBold;
}

h2 {
  font: 14px Inter-Bold;
}

p,
small,
label {
  color: #9ca3af;
}

[role='alert'] {
  color: #f08a68;
}

a {
  color: #7ba1f5;
}

pre,
.list {
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}

summary {
  cursor: pointer;
}

form {
  display: grid;
  grid-template-columns: 1fr 72px;
  align-items: end;
  gap: 8px;
}

label,
.list {
  display: grid;
  gap: 4px;
}

.grid {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(104px, 1fr));
  gap: 8px;
}

.grid > ::first-letter,
.grid > label {
  text-transform: capitalize;
}

button,
input,
select {
  box-sizing: border-box;
  min-width: 0;
  min-height: 34px;
  padding: 0 10px;
  border: 1px solid #ffffff1f;
  border-radius: 10px;
  background: #21252e;
  color: #f0f2f5;
  font: inherit;
}

button {
  font-family: Inter-SemiBold;
  cursor: pointer;
}

button:hover {
  border-color: #7ba1f5;
}

@media (width < 990px) {
  iframe {
    position: static;
  }
}

/* On a phone-sized window the app fills it, and the panel follows below. */
@media (width < 500px) {
  main {
    padding: 0;
  }

  iframe {
    width: 100vw;
    height: 100vh;
    border: 0;
    border-radius: 0;
  }
}
