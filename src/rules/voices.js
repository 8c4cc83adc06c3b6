// Android still reports some languages by their retired codes.
const CURRENT_CODE = { iw: 'he', in: 'id', no: 'nb', tl: 'fil' };
// iOS lists its joke and robot voices beside the natural ones.
const NOVELTY = /eloquence|speech\.synthesis\.voice/;

const partsOf = tag => {
  const [language, ...rest] = tag.toLowerCase().split('-');
  return {
    language: CURRENT_CODE[language] ?? language,
    region: rest.find(part => /^([a-z]{2}|\d{3})$/.test(part)),
  };
};

/** The best of `voices` for a language tag; another region beats no voice. */
export const chooseVoice = (voices, tag) => {
  const wanted = partsOf(tag);
  const score = voice =>
    (NOVELTY.test(voice.id) ? 0 : 10_000) +
    (partsOf(voice.language).region === wanted.region ? 1000 : 0) +
    (voice.quality ?? 0);
  return voices
    .filter(voice => partsOf(voice.language).language === wanted.language)
    .sort((a, b) => score(b) - score(a) || (a.id < b.id ? -1 : 1))[0];
};
