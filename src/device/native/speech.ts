import TextToSpeech from '@mhpdev/react-native-speech';
import type { Speech } from '../DeviceServices';

async function hasJapaneseVoice(): Promise<boolean> {
  try {
    return (await TextToSpeech.getAvailableVoices('ja-')).length > 0;
  } catch {
    // Android rejects when no speech engine is installed.
    return false;
  }
}

export const speech: Speech = {
  async speakJapanese(text) {
    if (!(await hasJapaneseVoice())) return 'no_voice';
    await TextToSpeech.stop();
    // Playback follows a tap, so it ignores the iOS silent switch, as a video does.
    await TextToSpeech.speak(text, { language: 'ja-JP', silentMode: 'ignore', ducking: true });
    return 'spoken';
  },
  stop() {
    // Android rejects when no speech engine is installed, in which case nothing is playing.
    TextToSpeech.stop().catch(() => undefined);
  },
};
