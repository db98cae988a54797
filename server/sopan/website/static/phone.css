.phone-illustration {
  position: relative;
}

.phone-backdrop {
  position: absolute;
  top: 10%;
  display: none;
  width: 100%;
  height: 80%;
  border-radius: 32px;
  background: var(--primary-hover);
}

.phone-backdrop path {
  fill: none;
  stroke: var(--surface);
  stroke-width: 16;
  stroke-linejoin: round;
}

.phone-backdrop circle {
  fill: var(--accent);
}

.phone {
  position: relative;
  display: grid;
  gap: 8px;
  width: min(100%, 304px);
  margin-inline: auto;
  padding: 10px 10px 0;
  overflow: hidden;
  border: 8px solid var(--primary);
  border-radius: 44px;
  background: var(--background);
  box-shadow: 0 24px 48px -12px rgb(0 0 0 / 40%);
  font-size: 15px;
  line-height: 1.3;
}

.phone small,
.phone .badge,
.phone .tile {
  font-size: 12px;
}

.phone .preview-card {
  padding: 12px;
}

.phone-status-bar {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 0 12px 10px;
  font-size: 12px;
}

.phone-status-bar svg {
  width: 32px;
}

.phone-camera {
  width: 76px;
  height: 22px;
  border-radius: 11px;
  background: var(--primary);
}

.phone-title {
  font-size: 24px;
  font-weight: 700;
  line-height: 1.1;
}

.phone-status-tabs {
  display: flex;
  gap: 4px;
  font-size: 12px;
  font-weight: 600;
  text-align: center;
  white-space: nowrap;
}

.phone-status-tabs span {
  flex: auto;
  padding: 7px 2px;
  border-radius: 12px;
  background: var(--surface);
}

.phone-status-tabs b {
  display: block;
  color: var(--tone);
  font-size: 17px;
}

.phone-status-tabs .selected {
  --tone: var(--card);
  background: var(--primary);
  color: var(--card);
}

.phone-search {
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 10px 12px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--card);
  color: var(--secondary-text);
  font-size: 13px;
}

.phone-tab-bar {
  display: flex;
  justify-content: space-around;
  margin: 4px -10px 0;
  padding: 10px 12px 18px;
  border-top: 1px solid var(--border);
  background: var(--surface);
  color: var(--secondary-text);
}

.phone-tab-bar span {
  display: flex;
  padding: 6px 12px;
  border-radius: 10px;
}

.phone-tab-bar span:first-child {
  background: var(--primary);
  color: var(--card);
}

.phone-illustration .phone-callout {
  position: absolute;
  display: none;
  padding: 10px 16px 10px 10px;
  box-shadow: 0 12px 28px rgb(0 0 0 / 25%);
  font-size: 15px;
  line-height: 1.3;
}

.phone-callout .tile {
  font-size: 16px;
}

.phone-callout.disbursed {
  top: 17%;
  right: calc(50% + 140px);
}

.phone-callout.sanctioned {
  bottom: 20%;
  left: calc(50% + 140px);
}

@media (min-width: 75rem) {
  .phone-backdrop {
    display: block;
  }

  .phone-illustration .phone-callout {
    display: flex;
    white-space: nowrap;
  }
}
