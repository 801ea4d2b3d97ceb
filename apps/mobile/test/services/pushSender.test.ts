import { createLocalPushSender } from "@/services/device/pushSender";

const message = { title: "Friday Crew", body: "Marta logged a match of Azul" };

async function createRegisteredSender(userId) {
  const presentedMessages = [];
  const sender = createLocalPushSender(async (presented) => void presentedMessages.push(presented));
  await sender.register(userId);
  return { sender, presentedMessages };
}

test("presents a message addressed to the registered user", async () => {
  const { sender, presentedMessages } = await createRegisteredSender("user-1");

  await sender.send("user-1", message);

  expect(presentedMessages).toEqual([message]);
});

test("drops a message addressed to another user", async () => {
  const { sender, presentedMessages } = await createRegisteredSender("user-1");

  await sender.send("user-2", message);

  expect(presentedMessages).toEqual([]);
});
