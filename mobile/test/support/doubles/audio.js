// expo-audio and expo-speech, with the audio focus that decides whether music is lowered.
const { Platform } = require('react-native');
const { appState } = require('./appState');

const TONE_MS = 1_440;
const SPEECH_MS = 4_000;

const speaker = {
  reset() {
    Object.assign(speaker, {
      tones: 0,
      toneVolume: null,
      said: [],
      speaking: null,
      /** The language of the voice that spoke last. */
      language: null,
      musicLowered: false,
      mode: {},
      /** 'throws' is a session that iOS refuses; 'hangs' is a sound that never reports its end. */
      fault: null,
    });
  },
  /** Another app speaks. Android's module halves every player, and never brings it back. */
  duck() {
    if (Platform.OS === 'android') speaker.players.forEach((player) => (player.volume /= 2));
  },
  endProcess: () => Object.assign(speaker, { players: [], enabled: true }),
};
speaker.reset();
speaker.endProcess();

const ducking = () => speaker.mode.interruptionMode === 'duckOthers';

class Player {
  listeners = [];
  atEnd = false;
  volume = 1;

  addListener(_event, listener) {
    this.listeners.push(listener);
  }
  async seekTo() {
    this.atEnd = false;
  }
  play() {
    if (speaker.fault === 'throws') throw new Error('Session activation failed');
    // A finished player stays at its end, and plays nothing until it is wound back.
    if (!speaker.enabled || this.atEnd) return;
    speaker.musicLowered = ducking();
    if (!this.muted) Object.assign(speaker, { tones: speaker.tones + 1, toneVolume: this.volume });
    if (this.loop || speaker.fault === 'hangs') return;
    this.timer = setTimeout(() => {
      this.atEnd = true;
      this.listeners.forEach((listener) => listener({ didJustFinish: true, error: null }));
    }, TONE_MS);
  }
  pause() {
    clearTimeout(this.timer);
  }
}

const expoAudio = {
  createAudioPlayer: () => speaker.players[speaker.players.push(new Player()) - 1],
  setAudioModeAsync: async (mode) => void (speaker.mode = mode),
  async setIsAudioActiveAsync(enabled) {
    const ios = Platform.OS === 'ios';
    if (ios && !enabled && speaker.speaking) throw new Error('The session is busy');
    speaker.enabled = enabled;
    // iOS lowers music as the session opens, and Android once a player plays.
    if (ios || !enabled) speaker.musicLowered = enabled && ducking();
  },
};

function endSpeech(callback) {
  const { speaking } = speaker;
  speaker.speaking = null;
  clearTimeout(speaking?.timer);
  speaking?.options[callback]?.();
}

const expoSpeech = {
  speak(text, options) {
    const android = Platform.OS === 'android';
    // Android's engine is shut down with the activity, and reports nothing from then on.
    if (android && appState.activityDestroyed) return;
    const [language, region] = options.language.split('-');
    speaker.language = android && region ? 'the system default' : language;
    speaker.said.push(text);
    const timer = speaker.fault === 'hangs' ? null : setTimeout(endSpeech, SPEECH_MS, 'onDone');
    speaker.speaking = { text, options, timer };
  },
  stop: () => Promise.resolve().then(() => endSpeech('onStopped')),
};

module.exports = { speaker, expoAudio, expoSpeech };
