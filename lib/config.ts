/** Returns `apiUrl` without a trailing slash. Throws if a release build would not use TLS. */
export function validateApiUrl(apiUrl: string | undefined, isRelease: boolean): string {
  const requiredPattern = isRelease ? /^https:\/\/\w/ : /^https?:\/\/\w/;
  if (!apiUrl || !requiredPattern.test(apiUrl)) {
    const expectedScheme = isRelease ? "https" : "http or https";
    throw new Error(`SOPAN_API_URL must be an ${expectedScheme} URL, got ${apiUrl}`);
  }
  return apiUrl.replace(/\/+$/, "");
}
