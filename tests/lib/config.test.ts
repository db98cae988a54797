import { validateApiUrl } from "@/lib/config";

test.each([undefined, "", "sopan.example", "http://sopan.example", "https://"])(
  "a release build refuses the URL %p",
  (apiUrl) => {
    expect(() => validateApiUrl(apiUrl, true)).toThrow("SOPAN_API_URL must be an https URL");
  },
);

test("a development build accepts http", () => {
  expect(validateApiUrl("http://sopan.example:8000", false)).toBe("http://sopan.example:8000");
});

test("a trailing slash is removed", () => {
  expect(validateApiUrl("https://sopan.example/api/", true)).toBe("https://sopan.example/api");
});
