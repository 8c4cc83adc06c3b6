import emojiRegex from 'emoji-regex';
import { countGraphemes } from 'unicode-segmenter/grapheme';
import { TEXT_UNIT_LIMIT } from '../constants/limits';

// Joiners and variation selectors stay: at an edge they can shape a letter.
const PADDING = /[\s\u0085\u180e\u200b\u2060]/;
const VISIBLE = /[^\s\p{Cc}\p{Default_Ignorable_Code_Point}\u2800]/u;
const SAYABLE = /(?!\p{Default_Ignorable_Code_Point})[\p{L}\p{N}]/u;
const EMOJI = emojiRegex();
const LINE_END = /[\n\r\u0085\u2028\u2029]/;
// Some Android engines take text in angle brackets for markup and skip it.
const UNSPOKEN = /[\s\p{Cc}<>\u200b\u2060]+/gu;

export const trimText = text => {
  let start = 0;
  let end = text.length;
  while (start < end && PADDING.test(text[start])) start += 1;
  while (end > start && PADDING.test(text[end - 1])) end -= 1;
  return text.slice(start, end);
};

/** Characters as a reader sees them; Infinity for text too long to count. */
export const countCharacters = text => {
  if (text.length > TEXT_UNIT_LIMIT) return Infinity;
  return VISIBLE.test(text) ? countGraphemes(trimText(text)) : 0;
};

/** What the speech engine is given for a message. */
export const toSpokenText = message =>
  message
    .replace(EMOJI, ' ')
    .split(LINE_END)
    .map(line => line.replace(UNSPOKEN, ' ').trim())
    .filter(Boolean)
    .join('\n');

export const hasSomethingToSay = message => SAYABLE.test(toSpokenText(message));
