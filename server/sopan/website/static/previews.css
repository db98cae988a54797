.previews {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 23rem), 1fr));
  gap: clamp(16px, 2vw, 24px);
  margin-top: clamp(28px, 4vw, 48px);
}

.previews article {
  --padding: clamp(16px, 3vw, 32px);
  display: flex;
  flex-direction: column;
  padding: var(--padding) var(--padding) 0;
  overflow: hidden;
  border: 1px solid var(--border);
  border-radius: 24px;
  background: var(--card);
}

.previews h3 {
  font-size: clamp(1.25rem, 2vw, 1.5rem);
}

.preview {
  display: grid;
  flex: 1;
  align-content: center;
  gap: 10px;
  margin: 24px calc(-1 * var(--padding)) 0;
  padding: var(--padding);
  background: var(--background);
  font-size: 16px;
  line-height: 1.3;
}

.preview-card {
  display: grid;
  gap: 10px;
  padding: 14px 16px;
  border-radius: 16px;
  background: var(--card);
  box-shadow: var(--card-shadow);
}

small {
  display: block;
  font-size: 14px;
}

.row {
  display: flex;
  align-items: center;
  gap: 10px;
}

.trailing {
  margin-left: auto;
  text-align: right;
}

.badge {
  display: inline-flex;
  align-items: center;
  gap: 5px;
  padding: 4px 8px;
  border-radius: 8px;
  font-size: 13px;
  font-weight: 600;
  white-space: nowrap;
}

.avatar,
.checkbox {
  display: grid;
  flex: none;
  place-items: center;
  aspect-ratio: 1;
  border-radius: 50%;
  font-size: 14px;
  font-weight: 600;
}

.avatar {
  width: 40px;
  background: var(--control-background);
}

.checkbox {
  width: 24px;
  background: var(--primary);
  color: var(--card);
}

.bars {
  width: 100%;
}

.bars rect {
  fill: var(--tone);
}

.preview-action {
  padding: 14px;
  border-radius: 14px;
  background: var(--primary);
  color: var(--card);
  font-weight: 600;
  text-align: center;
}

.preview-totals {
  display: flex;
  justify-content: space-between;
  padding: 14px 16px;
  border-radius: 16px;
  font-size: 22px;
}

.preview-month {
  display: grid;
  grid-template-columns: 30px 1fr 42px;
  align-items: center;
  gap: 8px;
}
