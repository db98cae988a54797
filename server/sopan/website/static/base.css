*,
::before {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}

body {
  display: flex;
  flex-direction: column;
  min-height: 100vh;
  background: var(--background);
  color: var(--text);
  font:
    400 1.0625rem/1.5 Outfit,
    system-ui,
    sans-serif;
  overflow-wrap: break-word;
}

main {
  flex: 1;
}

h1,
h2 {
  font-weight: 700;
  line-height: 1.12;
  letter-spacing: -0.02em;
}

h3,
b,
strong,
dt {
  color: var(--text);
  font-weight: 600;
}

p,
dd,
small {
  color: var(--secondary-text);
}

ul,
ol {
  list-style: none;
}

a {
  color: var(--text);
  font-weight: 600;
  text-underline-offset: 3px;
}

:focus-visible {
  outline: 2px solid var(--text);
  outline-offset: 3px;
}

nav {
  display: flex;
  align-items: center;
  gap: clamp(14px, 3vw, 28px);
  font-size: 0.9375rem;
  white-space: nowrap;
}

nav a {
  display: inline-flex;
  align-items: center;
  min-height: 48px;
  text-decoration: none;
}

nav a:not(.button):hover {
  text-decoration: underline;
}

.container {
  width: min(100% - clamp(32px, 6vw, 64px), 1120px);
  margin-inline: auto;
}

.site-header,
.site-footer {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  padding-block: 20px;
}

.site-footer {
  margin-top: clamp(40px, 6vw, 72px);
  border-top: 1px solid var(--border);
  font-size: 0.9375rem;
}

.brand {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: 48px;
  font-size: clamp(1.25rem, 4vw, 1.5rem);
  font-weight: 700;
  text-decoration: none;
}

.logo {
  width: 1.75em;
  fill: var(--primary);
}

.logo path {
  fill: none;
  stroke: var(--surface);
  stroke-width: 4;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.logo circle {
  fill: var(--accent);
}

.icon {
  flex: none;
  width: 1.2em;
  height: 1.2em;
  fill: none;
  stroke: currentColor;
  stroke-width: 1.9;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.eyebrow {
  margin-bottom: 12px;
  font-size: 0.8125rem;
  font-weight: 600;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}

.lead {
  max-width: 34rem;
  margin-top: 20px;
  font-size: clamp(1.0625rem, 2vw, 1.25rem);
}

.caption {
  font-size: 0.875rem;
}

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 10px;
  min-height: 54px;
  padding: 8px 24px;
  border: 0;
  border-radius: 14px;
  background: var(--primary);
  color: var(--card);
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}

.button:hover {
  background: var(--primary-hover);
}

.button:active {
  opacity: 0.8;
}

.button.compact {
  min-height: 48px;
  padding-inline: 16px;
}

.button.secondary {
  background: var(--control-background);
  color: var(--primary);
}

.button.secondary:hover {
  background: var(--border);
}

.tile,
.badge,
.banner {
  background: color-mix(in srgb, var(--tone) 10%, var(--card));
  color: var(--tone);
}

.tile {
  display: grid;
  flex: none;
  place-items: center;
  width: 2.4em;
  height: 2.4em;
  border-radius: 0.7em;
  font-size: 1.3rem;
}

.stairs {
  display: grid;
  grid-template-columns: repeat(4, 1fr);
  align-items: end;
  gap: clamp(4px, 1vw, 8px);
}

.stairs span {
  height: 100%;
  padding: 0.9em 0.4em;
  border-radius: 1.1em;
  background: var(--tone);
  color: var(--card);
  font-size: clamp(0.75rem, 1.2vw, 0.9375rem);
  font-weight: 600;
  text-align: center;
  white-space: nowrap;
}

.stairs .new {
  height: 34%;
}

.stairs .in-progress {
  height: 56%;
}

.stairs .sanctioned {
  height: 78%;
}

.steps {
  display: grid;
  gap: 20px;
  counter-reset: step;
}

.steps li {
  position: relative;
  padding-left: 52px;
  color: var(--secondary-text);
}

.steps li::before {
  content: counter(step);
  counter-increment: step;
  position: absolute;
  top: 4px;
  left: 0;
  display: grid;
  place-items: center;
  width: 36px;
  height: 36px;
  border-radius: 12px;
  background: color-mix(in srgb, var(--text) 10%, transparent);
  color: var(--text);
  font-weight: 700;
}

.steps strong {
  display: block;
}

@media (prefers-reduced-motion: no-preference) {
  html {
    scroll-behavior: smooth;
  }
}
