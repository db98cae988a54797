import type { ApiClient } from "./client";
import type { Schemas } from "./types";

export function requestCode(client: ApiClient, phone: string): Promise<void> {
  return client.sendPublicRequest({ method: "POST", url: "/auth/code", data: { phone } });
}

export function verifyCode(
  client: ApiClient,
  data: Schemas["SignInRequest"],
): Promise<Schemas["SignInResponse"]> {
  return client.sendPublicRequest({ method: "POST", url: "/auth/verify", data });
}

export function revokeTokens(client: ApiClient, refreshToken: string): Promise<void> {
  return client.sendPublicRequest({
    method: "POST",
    url: "/auth/sign-out",
    data: { refreshToken },
  });
}
