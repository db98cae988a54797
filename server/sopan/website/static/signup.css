.signup {
  display: grid;
  grid-template-columns: minmax(0, 36rem);
  justify-content: center;
  gap: 24px;
}

.signup-card {
  display: flex;
  flex-direction: column;
  gap: 24px;
  padding: clamp(20px, 4vw, 48px);
  border-radius: 24px;
  background: var(--card);
  box-shadow: var(--card-shadow);
}

/* The heading can hold a Devanagari name, which needs taller lines and no letter spacing. */
.signup-card h1 {
  margin-bottom: 6px;
  font-size: clamp(1.5rem, 3vw, 2.125rem);
  line-height: 1.3;
  letter-spacing: 0;
}

.signup-card h2 {
  font: inherit;
  font-weight: 600;
  letter-spacing: 0;
}

.progress {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: 6px;
  font-size: 0.8125rem;
  font-weight: 600;
}

.progress li::before {
  content: "";
  display: block;
  height: 5px;
  margin-bottom: 6px;
  border-radius: 3px;
  background: var(--tone);
}

.progress [aria-current] ~ li {
  --tone: var(--control-background);
  color: var(--secondary-text);
}

form {
  display: grid;
  gap: 18px;
}

.field {
  display: grid;
  gap: 6px;
}

label {
  font-size: 0.9375rem;
  font-weight: 600;
}

input {
  width: 100%;
  min-height: 52px;
  padding-inline: 14px;
  border: 1px solid var(--input-border);
  border-radius: 12px;
  background: var(--card);
  color: inherit;
  font: inherit;
}

input:focus-visible {
  outline-color: var(--tone);
  outline-offset: -1px;
}

input[aria-invalid] {
  --tone: var(--danger);
  border-color: var(--danger);
}

input[name="code"] {
  min-height: 68px;
  font-size: 1.875rem;
  font-weight: 700;
  letter-spacing: 0.4em;
  text-align: center;
  text-indent: 0.4em;
}

.field-error {
  color: var(--danger);
  font-size: 0.875rem;
  font-weight: 600;
}

.banner {
  display: flex;
  gap: 10px;
  padding: 12px 14px;
  border-radius: 12px;
  font-size: 0.9375rem;
  font-weight: 600;
}

.banner .icon {
  margin-top: 0.15em;
}

.phone-number {
  white-space: nowrap;
}

.secondary-actions {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.secondary-actions .button {
  flex: auto;
  min-height: 48px;
  padding-inline: 12px;
  font-size: 0.9375rem;
}

.signup-aside {
  display: none;
  flex-direction: column;
  gap: 24px;
  padding: clamp(20px, 4vw, 48px);
  border-radius: 24px;
}

.signup-aside h2 {
  font-size: 2.25rem;
}

.signup-aside li {
  display: flex;
  align-items: center;
  gap: 12px;
  margin-bottom: 10px;
  color: var(--secondary-text);
}

.signup-aside .icon {
  color: var(--accent);
}

.signup-aside .stairs {
  flex: 1 0 240px;
  max-height: 380px;
  margin-top: auto;
}

@media (min-width: 56rem) {
  .signup {
    grid-template-columns: minmax(0, 1.15fr) minmax(0, 1fr);
    margin-top: 16px;
  }

  .signup-aside {
    display: flex;
  }
}
