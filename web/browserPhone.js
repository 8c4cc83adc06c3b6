import { RATE } from '../src/constants/limits';
import { chooseVoice } from '../src/rules/voices';
import { firstWeekdayIn } from '../src/rules/week';

export const readBrowserLocale = () => {
  const { locale, hour12 } = new Intl.DateTimeFormat(undefined, {
    hour: 'numeric',
  }).resolvedOptions();
  const { baseName, region } = new Intl.Locale(locale);
  return {
    languageTag: baseName,
    uses24HourClock: !hour12,
    firstWeekday: firstWeekdayIn(region),
  };
};

// Other voices would send the text to the browser's maker.
const localVoices = () =>
  speechSynthesis
    .getVoices()
    .filter(voice => voice.localService)
    .map(voice => ({ id: voice.voiceURI, language: voice.lang, voice }));

export const createBrowserVoice = () => {
  // The first call starts the list loading.
  localVoices();
  return {
    say: ({ text, lang, rate }) =>
      new Promise(resolve => {
        const { voice } = chooseVoice(localVoices(), lang) ?? {};
        if (!voice) return resolve();
        const utterance = Object.assign(new SpeechSynthesisUtterance(text), {
          voice,
          rate: rate / RATE.normal,
          onend: resolve,
          onerror: resolve,
        });
        return speechSynthesis.speak(utterance);
      }),
    hush: () => speechSynthesis.cancel(),
  };
};
