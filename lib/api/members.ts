import type { ApiClient } from "./client";
import { fetchItems } from "./fetchItems";
import type { Member, Profile, Schemas } from "./types";

export function getProfile(client: ApiClient): Promise<Profile> {
  return client.sendRequest({ url: "/me" });
}

export function updateProfile(client: ApiClient, data: Schemas["ProfileUpdate"]): Promise<Profile> {
  return client.sendRequest({ method: "PATCH", url: "/me", data });
}

export function leaveOrganisation(client: ApiClient): Promise<void> {
  return client.sendRequest({ method: "DELETE", url: "/me/membership" });
}

export function listMembers(client: ApiClient): Promise<Member[]> {
  return fetchItems(client, { url: "/members" });
}

export function createMember(client: ApiClient, data: Schemas["MemberCreate"]): Promise<Member> {
  return client.sendRequest({ method: "POST", url: "/members", data });
}

export function updateMember(
  client: ApiClient,
  id: string,
  data: Schemas["MemberUpdate"],
): Promise<Member> {
  return client.sendRequest({ method: "PATCH", url: `/members/${id}`, data });
}
