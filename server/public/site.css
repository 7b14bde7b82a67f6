/* The tokens, the frame and the controls of every public page. The colours are those of app/ui/theme. */
:root {
  color-scheme: light dark;
  --background: #fff;
  --surface: #fff;
  --muted: #f3f3f3;
  --divider: #ebebeb;
  --text: #222;
  --secondary: #666;
  --primary: #c63d1e;
  --on-primary: #fff;
  --primary-container: #fff1ea;
  --landmark: #0b6e75;
  --landmark-container: #e3f4f4;
  --success: #17753f;
  --success-container: #e6f5ec;
  --error: #b9233a;
  --rating: #cc7f00;
  --gutter: 16px;
  --page-width: 1040px;
}
@media screen and (prefers-color-scheme: dark) {
  :root {
    --background: #141211;
    --surface: #201d1b;
    --muted: #2b2725;
    --divider: #35302d;
    --text: #f6f2ef;
    --secondary: #b3aaa4;
    --primary: #ff8f66;
    --on-primary: #222;
    --primary-container: #3a2219;
    --landmark: #5fcfcf;
    --landmark-container: #14302f;
    --success: #62d394;
    --success-container: #16301f;
    --error: #ff8d98;
    --rating: #ffc043;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}
body {
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.65 'IBM Plex Sans Arabic',
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
/* As in the app, a heading grows by as many pixels as body text. */
h1 {
  font-size: calc(1rem + 10px);
  line-height: 1.4;
}
h2 {
  font-size: calc(1rem + 2px);
}
a {
  color: var(--primary);
  text-decoration: none;
}
a:hover {
  opacity: 0.85;
}
a:active {
  opacity: 0.7;
}
.icon {
  flex: none;
  width: 1.25em;
  height: 1.25em;
  fill: currentcolor;
  vertical-align: -0.25em;
}
.secondary {
  color: var(--secondary);
  font-size: 0.875rem;
}

.site-header,
main {
  width: 100%;
  max-width: var(--page-width);
  margin-inline: auto;
}
.site-header {
  display: flex;
  justify-content: space-between;
  padding: 12px var(--gutter);
}
.pill {
  display: flex;
  align-items: center;
  gap: 6px;
  min-height: 44px;
  padding-inline: 14px;
  border: 1px solid var(--divider);
  border-radius: 99px;
  background: var(--surface);
  color: var(--text);
  font-size: min(0.875rem, 18px);
}
.brand {
  padding-inline-start: 8px;
  font-size: min(1.125rem, 23px);
  font-weight: 600;
}
.brand img {
  width: 30px;
  height: 30px;
}
main {
  flex: 1;
}
main.narrow {
  max-width: 680px;
  padding: 12px var(--gutter);
}
.site-footer {
  padding: 24px var(--gutter) 12px;
  color: var(--secondary);
  font-size: 0.875rem;
  text-align: center;
}
.site-footer a {
  display: inline-block;
  padding-block: 11px;
}
.site-footer nav {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  column-gap: 20px;
}
.site-footer nav a {
  color: inherit;
}

.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.button {
  display: flex;
  flex: 1 1 auto;
  align-items: center;
  justify-content: center;
  gap: 6px;
  min-height: 48px;
  padding: 8px 10px;
  border: 0;
  border-radius: 12px;
  background: var(--muted);
  color: var(--text);
  font: inherit;
  font-size: 0.9375rem;
  font-weight: 600;
  text-align: center;
  cursor: pointer;
}
.button.filled {
  background: var(--primary);
  color: var(--on-primary);
}
[hidden] {
  display: none !important;
}

/* A page that is one message: an emblem, a heading, a paragraph and actions. */
.message {
  display: grid;
  gap: 12px;
  max-width: 420px;
  margin: 8vh auto 0;
  text-align: center;
}
.message h1 {
  text-wrap: balance;
}
.message p {
  color: var(--secondary);
}
.message .actions {
  margin-top: 12px;
}
.emblem {
  display: grid;
  place-items: center;
  width: 136px;
  height: 136px;
  margin: 0 auto 8px;
  background: var(--primary-container);
  color: var(--primary);
  font-size: 48px;
  mask: url('star.svg') center / contain no-repeat;
}

.document h2 {
  margin-top: 28px;
}
.document :is(p, li) {
  margin-block: 8px;
  color: var(--secondary);
}
.document :is(ul, ol) {
  padding-inline-start: 1.5em;
}
.document ::marker {
  color: var(--primary);
}
.document .summary {
  padding: 16px;
  border-radius: 16px;
  background: var(--primary-container);
  color: var(--text);
}

.picture {
  display: block;
  width: 100%;
  aspect-ratio: 4 / 3;
  border-radius: 12px;
  background: var(--muted);
  object-fit: cover;
}
/* Like a photo, a tile does not follow the colour scheme. */
.tile {
  position: relative;
  background:
    url('star.svg') center / auto 72% no-repeat,
    url('pattern.svg') center / auto 33.4%,
    color-mix(in srgb, var(--tint) 26%, #fff);
  color: var(--tint);
}
.tile .icon {
  position: absolute;
  inset: 32% 0;
  width: 100%;
  height: 36%;
}

.app-banner {
  position: sticky;
  bottom: 0;
  display: flex;
  align-items: center;
  gap: 12px;
  width: 100%;
  max-width: 560px;
  margin-inline: auto;
  padding: 12px var(--gutter);
  border: solid #ffffff1f;
  border-width: 1px 1px 0;
  border-radius: 24px 24px 0 0;
  background: #222;
  color: #fff;
  /* As in the app, text in a bar does not grow without limit. */
  font-size: min(1rem, 4.6vw);
  line-height: 1.4;
}
.app-banner img {
  width: 44px;
  padding: 6px;
  border-radius: 12px;
  background: #fff;
}
.app-banner p {
  display: grid;
  flex: 1;
}
.app-banner span {
  color: #ccc;
  font-size: 0.75em;
}
.app-banner .button {
  flex: none;
  min-height: 44px;
  padding-inline: 14px;
  background: #fda085;
  color: #222;
  font-size: 0.9375em;
}
/* The banner would cover too much of a short window, and a desktop installs no app. */
@media (max-height: 36em), (min-width: 760px) {
  .app-banner {
    position: static;
  }
}
