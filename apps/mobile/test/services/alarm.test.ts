import { createAudioPlayer, setAudioModeAsync } from "expo-audio";
import { setImmediate as flushPromises } from "node:timers/promises";
import { Vibration } from "react-native";

import { alarm } from "../../src/services/alarm";

jest.mock("expo-audio", () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

test("each alarm rewinds and plays one shared player, in silent mode too", async () => {
  const calls = [];
  createAudioPlayer.mockReturnValue({
    seekTo: async (seconds) => calls.push(`seekTo ${seconds}`),
    play: () => calls.push("play")
  });
  alarm.playAlarm();
  await flushPromises();
  alarm.playAlarm();
  await flushPromises();
  expect(calls).toEqual(["seekTo 0", "play", "seekTo 0", "play"]);
  expect(createAudioPlayer).toHaveBeenCalledTimes(1);
  expect(setAudioModeAsync).toHaveBeenCalledWith(expect.objectContaining({ playsInSilentMode: true }));
});

test("the device vibrates when the audio session is unavailable", async () => {
  setAudioModeAsync.mockRejectedValueOnce(new Error("session activation failed"));
  alarm.playAlarm();
  await flushPromises();
  expect(Vibration.vibrate).toHaveBeenCalledTimes(1);
});
