/** To deny one, run `localStorage["preview.camera"] = "denied"` in the browser's console. */
export function isPermissionGranted(name: "camera" | "notifications"): boolean {
  return localStorage.getItem(`preview.${name}`) !== "denied";
}
