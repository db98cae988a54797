import AsyncStorage from "@react-native-async-storage/async-storage";

import {
  type ExternalTask,
  runExternalTask,
  takeInterruptedTask,
} from "@/lib/stores/externalTaskStore";
import { APPLICATION } from "@/tests/support/factories";
import { createSignedInApp, flushPromises, restartApp } from "@/tests/support/testApp";

const TASK: ExternalTask = {
  kind: "picker",
  memberId: "member-a",
  application: APPLICATION,
  documentType: "pan",
  earlierFiles: [],
};

async function restartDuringTask() {
  const app = await createSignedInApp();
  void runExternalTask(TASK, () => new Promise(jest.fn()));
  await flushPromises();
  await restartApp(app);
}

test("a task during which the app was killed is returned once", async () => {
  await restartDuringTask();

  expect(takeInterruptedTask("member-a")).toEqual(TASK);
  expect(takeInterruptedTask("member-a")).toBeNull();
});

test("member B does not get member A's task", async () => {
  await restartDuringTask();

  expect(takeInterruptedTask("member-b")).toBeNull();
});

test("a task that failed is not resumed", async () => {
  const run = () => Promise.reject(new Error("no camera"));

  await expect(runExternalTask(TASK, run)).rejects.toThrow("no camera");

  expect(takeInterruptedTask("member-a")).toBeNull();
});

test("a task runs although it cannot be persisted", async () => {
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error("disk full"));

  expect(await runExternalTask(TASK, async () => "photo")).toBe("photo");
});
