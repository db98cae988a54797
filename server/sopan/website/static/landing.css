h1 {
  font-size: clamp(2.5rem, 6vw, 4.75rem);
  line-height: 1.02;
  letter-spacing: -0.03em;
}

h2 {
  max-width: 40rem;
  font-size: clamp(1.875rem, 4vw, 2.875rem);
}

.hero {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: center;
  gap: 40px;
  padding-block: 24px clamp(56px, 7vw, 88px);
}

.hero-actions {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
  max-width: 30rem;
  margin-block: 32px 16px;
}

.hero-actions .button {
  flex: auto;
}

.section {
  padding-block: clamp(56px, 8vw, 96px);
}

.surface {
  background: var(--surface);
}

.features {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 18rem), 1fr));
  gap: clamp(24px, 3vw, 36px) 40px;
  margin-top: clamp(28px, 4vw, 48px);
}

.features li {
  display: flex;
  gap: 16px;
  padding-top: 24px;
  border-top: 1px solid var(--border);
}

.features h3 {
  font-size: 1.1875rem;
}

.features p {
  font-size: 1rem;
}

.call-to-action {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 40px;
  padding: clamp(28px, 5vw, 64px) clamp(20px, 5vw, 64px);
  border-radius: 24px;
}

.call-to-action .steps {
  margin-block: 28px 32px;
}

.call-to-action .button {
  background: var(--accent);
  color: var(--primary);
}

.call-to-action .button:hover {
  background: var(--card);
}

.call-to-action .stairs {
  align-self: end;
  height: clamp(150px, 30vw, 380px);
}

@media (min-width: 56rem) {
  .hero,
  .call-to-action {
    grid-template-columns: 1.1fr 1fr;
  }
}
