const VISIBLE_DURATION_MS = 4_000;

/** Shows, above the app, what a phone's own interface would show. */
export function showSystemBanner(text: string, onClick?: () => void): void {
  const banner = document.createElement("button");
  banner.className = "system-banner";
  banner.textContent = text;
  banner.onclick = () => {
    banner.remove();
    onClick?.();
  };
  document.body.append(banner);
  setTimeout(() => banner.remove(), VISIBLE_DURATION_MS);
}
