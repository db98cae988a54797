.privacy header {
  padding-block: clamp(16px, 4vw, 48px) clamp(24px, 4vw, 40px);
}

.privacy h1 {
  max-width: 36rem;
  font-size: clamp(2.125rem, 5vw, 3.5rem);
}

.privacy h2 {
  font-size: 1.375rem;
  line-height: 1.2;
  letter-spacing: 0;
}

.privacy section {
  display: grid;
  gap: 16px 48px;
  margin-top: 16px;
  padding: clamp(20px, 4vw, 40px);
  border-radius: 20px;
  background: var(--card);
  box-shadow: var(--card-shadow);
}

.privacy section p + p,
.privacy dd + dt {
  margin-top: 16px;
}

@media (min-width: 56rem) {
  .privacy section {
    grid-template-columns: 16rem 1fr;
  }

  .privacy dl {
    display: grid;
    grid-template-columns: 9rem 1fr;
    column-gap: 24px;
  }

  .privacy dd ~ dd {
    margin-top: 16px;
  }
}
