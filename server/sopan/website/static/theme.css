@font-face {
  font-family: Outfit;
  font-weight: 400;
  font-display: swap;
  src: url("outfit-400.ttf") format("truetype");
}

@font-face {
  font-family: Outfit;
  font-weight: 600;
  font-display: swap;
  src: url("outfit-600.ttf") format("truetype");
}

@font-face {
  font-family: Outfit;
  font-weight: 700;
  font-display: swap;
  src: url("outfit-700.ttf") format("truetype");
}

:root {
  --background: #eceae4;
  --surface: #f5f4f0;
  --card: #ffffff;
  --control-background: #e2e0da;
  --border: #d8d6cf;
  --input-border: #8b8983;
  --primary: #111111;
  --primary-hover: #2c2b29;
  --text: #111111;
  --secondary-text: #5c5a55;
  --accent: #f59e0b;
  --danger: #b91c1c;
  --card-shadow: 0 2px 6px rgb(0 0 0 / 6%);
  --tone: var(--primary);
}

.dark-panel {
  --text: #ffffff;
  --secondary-text: #c8c6be;
  background: linear-gradient(135deg, #2c2b29, #0d0d0d);
  color: var(--text);
}

/* Badges, tiles, banners and bars take their colour from --tone. */
.new {
  --tone: #1d4ed8;
}

.in-progress {
  --tone: #ab4e05;
}

.sanctioned {
  --tone: #6d28d9;
}

.on-hold {
  --tone: #57534e;
}

.disbursed {
  --tone: #137337;
}

.danger {
  --tone: var(--danger);
}
