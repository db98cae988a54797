import type {
  Activity,
  Application,
  ApplicationRow,
  FollowUp,
  Profile,
  StoredDocument,
} from "@/lib/api/types";
import type { PreparedFile } from "@/lib/documents/prepareFile";
import type { PendingUpload } from "@/lib/stores/uploadStore";
import type { FollowUpChange, QueuedWrite } from "@/lib/stores/writeQueueStore";

/** Tuesday, 9 February 2027, 10:00 IST */
export const NOW = "2027-02-09T04:30:00.000Z";

export const APPLICATION = {
  id: "application-1",
  borrowerName: "Sunita Verma",
  borrowerPhone: "+918123456789",
  assigneeId: "member-a",
};

export function getTimestamp(minutesFromNow: number) {
  return new Date(Date.parse(NOW) + minutesFromNow * 60_000).toISOString();
}

export function createProfile(id = "member-a"): Profile {
  return {
    id,
    orgId: "organisation-1",
    organisationName: "Shree Finance",
    phone: "+919000000001",
    name: "Asha Rao",
    role: "agent",
    active: true,
    language: "en",
    createdAt: NOW,
  };
}

export function createRow(overrides: Partial<ApplicationRow> = {}): ApplicationRow {
  return {
    ...APPLICATION,
    status: "new",
    holdReason: null,
    amountRequested: "1250000.00",
    displayAmount: "1250000.00",
    loanTypeName: "Home loan",
    lenderName: null,
    assigneeName: "Asha Rao",
    lastActivityAt: NOW,
    nextFollowUp: null,
    ...overrides,
  };
}

export function createApplication(overrides: Partial<Application> = {}): Application {
  return {
    ...createRow(),
    orgId: "organisation-1",
    borrowerEmail: null,
    pan: null,
    city: "New Delhi",
    loanTypeId: "loan-type-1",
    lenderId: null,
    amountSanctioned: null,
    amountDisbursed: null,
    disbursedOn: null,
    source: null,
    createdBy: "member-a",
    createdAt: NOW,
    updatedAt: NOW,
    allowedStatuses: ["in_progress", "on_hold"],
    ...overrides,
  };
}

export function createFollowUp(overrides: Partial<FollowUp> = {}): FollowUp {
  return {
    ...APPLICATION,
    id: "follow-up-1",
    applicationId: APPLICATION.id,
    dueAt: getTimestamp(60),
    purpose: "Collect salary slips",
    done: false,
    doneAt: null,
    ...overrides,
  };
}

export function createActivity(overrides: Partial<Activity> = {}): Activity {
  return {
    id: "activity-1",
    applicationId: APPLICATION.id,
    actorId: "member-a",
    actorName: "Asha Rao",
    kind: "note",
    fromValue: null,
    toValue: null,
    text: "Asked for the rate",
    amount: null,
    disbursedOn: null,
    holdReason: null,
    assigneeName: null,
    createdAt: NOW,
    ...overrides,
  };
}

export function createDocument(id = "upload-1"): StoredDocument {
  return {
    id,
    applicationId: APPLICATION.id,
    type: "pan",
    mimeType: "image/jpeg",
    sizeBytes: 300_000,
    uploadedBy: "member-a",
    uploaderName: "Asha Rao",
    createdAt: NOW,
    canRemove: true,
  };
}

/** Returns the data of an infinite query that has loaded `pageItems`. */
export function createPages<Item>(...pageItems: Item[][]) {
  return {
    pages: pageItems.map((items, index) => ({ items, nextCursor: `cursor-${index + 1}` })),
    pageParams: pageItems.map((_items, index) => (index === 0 ? null : `cursor-${index}`)),
  };
}

const WRITE_FIELDS = {
  memberId: "member-a",
  memberName: "Asha Rao",
  createdAt: NOW,
  application: APPLICATION,
};

export function createNoteWrite(overrides = {}): QueuedWrite {
  return {
    ...WRITE_FIELDS,
    id: "note-1",
    kind: "addNote",
    text: "Will visit on Monday",
    callOutcome: null,
    ...overrides,
  };
}

export function createFollowUpWrite(kind: FollowUpChange["kind"], overrides = {}): QueuedWrite {
  const { id: followUpId, dueAt, purpose } = createFollowUp();
  return { ...WRITE_FIELDS, id: `${kind}-1`, kind, followUpId, dueAt, purpose, ...overrides };
}

export function createUpload(overrides: Partial<PendingUpload> = {}): PendingUpload {
  const { id = "upload-1" } = overrides;
  return {
    id,
    memberId: "member-a",
    applicationId: APPLICATION.id,
    borrowerName: APPLICATION.borrowerName,
    type: "pan",
    mimeType: "image/jpeg",
    sizeBytes: 300_000,
    fileName: `${id}.jpg`,
    failure: null,
    ...overrides,
  };
}

export function createPreparedFile(id: string): PreparedFile {
  const uri = `file:///cache/${id}.jpg`;
  return { id, uri, name: "pan.jpg", mimeType: "image/jpeg", sizeBytes: 300_000 };
}
