import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from "expo-audio";
import { Vibration } from "react-native";

import type { Alarm } from "./Services";

const VIBRATION_PATTERN_MS = [0, 500, 500, 500, 500, 500];

let player: AudioPlayer | undefined;

async function playSound(): Promise<void> {
  await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: "duckOthers" });
  player ??= createAudioPlayer(require("../../assets/whistle.wav"));
  await player.seekTo(0);
  player.play();
}

export const alarm: Alarm = {
  playAlarm() {
    Vibration.vibrate(VIBRATION_PATTERN_MS);
    // The audio session is unavailable during a call; the vibration and the timer still signal the end.
    playSound().catch(() => undefined);
  }
};
