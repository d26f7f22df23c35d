.toolbar {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 12px 0 16px;
}
header .secondary {
  margin-top: 6px;
  font-size: 0.8125rem;
}
header .secondary b {
  color: var(--text);
}
.banner {
  display: grid;
  margin-top: 16px;
  padding: 12px 16px;
  border-radius: 16px;
  background: linear-gradient(100deg, #2f5fcc, #6a4fc8);
  color: #fff;
  font-size: 0.8125rem;
  text-decoration: none;
}
.banner b {
  font-size: 1rem;
}
.banner b::after {
  content: ' ›' / '';
}
nav {
  position: sticky;
  top: 0;
  display: flex;
  gap: 8px;
  margin: 6px -20px -12px;
  padding: 10px 20px;
  background: var(--background);
  overflow-x: auto;
  scrollbar-width: none;
}
.chip {
  display: grid;
  flex: none;
  place-items: center;
  min-height: 44px;
  padding: 0 16px;
  border: 1px solid var(--border);
  border-radius: 22px;
  background: var(--surface);
  color: var(--text);
  font-size: 0.875rem;
  font-weight: 600;
  text-decoration: none;
}
section {
  display: grid;
  gap: 12px;
  margin-top: 24px;
  scroll-margin-top: 72px;
}
h2 {
  font-size: 1.1875rem;
  font-weight: 800;
}
h3 {
  font-size: 1rem;
}
article {
  padding: 14px 16px 6px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
}
article > div,
li,
li div {
  display: flex;
  align-items: center;
  gap: 12px;
}
/* An item with nothing but one price shows it beside its name. */
article:has(li:only-child > div:empty) {
  display: flex;
  justify-content: space-between;
  padding-bottom: 14px;
}
article:has(li:only-child > div:empty) li {
  padding: 0;
}
article img {
  flex: none;
  align-self: start;
  width: 64px;
  height: 64px;
  border-radius: 12px;
  object-fit: cover;
}
main p,
small,
footer {
  color: var(--secondary);
  font-size: 0.8125rem;
}
ul {
  margin-top: 4px;
  padding: 0;
}
li {
  padding: 9px 0;
}
li + li {
  border-top: 1px solid var(--border);
}
li div {
  flex: 1;
  flex-wrap: wrap;
  gap: 6px;
  font-weight: 600;
}
li span {
  margin-right: 2px;
}
li b,
s {
  font-size: 1rem;
  white-space: nowrap;
}
s {
  color: var(--secondary);
}
small {
  font-weight: 400;
}
i,
em,
mark {
  display: inline-block;
  padding: 2px 8px;
  border: 1px solid color-mix(in srgb, currentColor 25%, transparent);
  border-radius: 8px;
  background: color-mix(in srgb, currentColor 8%, transparent);
  color: var(--secondary);
  font-size: 0.75rem;
  font-style: normal;
  font-weight: 700;
}
em {
  color: var(--success);
}
mark {
  color: var(--warning);
}
h3 ~ em,
h3 ~ mark {
  margin: 6px 6px 0 0;
}
footer {
  margin-top: 24px;
  text-align: center;
}
