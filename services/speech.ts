import { getAvailableVoicesAsync, speak, stop, type Voice } from "expo-speech";
import { Platform } from "react-native";

const BRAZILIAN_LANGUAGE_TAG = /^pt[-_]BR/i;
const PORTUGUESE_LANGUAGE_TAG = /^pt([-_]|$)/i;

/** Returns a Brazilian voice, else any Portuguese voice, else null. */
export async function findPortugueseVoice(): Promise<Voice | null> {
  const voices = await getAvailableVoicesAsync();
  return (
    voices.find(({ language }) => BRAZILIAN_LANGUAGE_TAG.test(language)) ??
    voices.find(({ language }) => PORTUGUESE_LANGUAGE_TAG.test(language)) ??
    null
  );
}

export async function speakText(text: string, { language, identifier }: Voice): Promise<void> {
  // `speak` queues utterances, so repeated presses would pile up.
  await stop();
  speak(text, {
    language,
    // iOS uses the user's preferred voice for `language`; Android ignores the tag's region.
    voice: Platform.OS === "ios" ? undefined : identifier,
    // On iOS, silent mode mutes the app's default audio session.
    useApplicationAudioSession: false,
  });
}
