import { buildAlternation, foldText } from './patternMatching.js';

function listCountryNames(language) {
  const displayNames = new Intl.DisplayNames(language, {
    type: 'region',
    fallback: 'none',
  });
  // Intl does not enumerate region codes.
  const letters = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
  return letters
    .flatMap(first => letters.map(second => displayNames.of(first + second)))
    .filter(name => name && /^[\p{L} ]+$/u.test(name))
    .map(foldText);
}

/** Locations that are too large or too generic to identify a child. */
export const BROAD_LOCATION = `(?:${[
  ...['en', 'de', 'es'].flatMap(listCountryNames),
  buildAlternation(`
    england scotland wales britain uk usa america europe africa asia earth mars
    planet space home town towns cities houses flats water land peace two
    schottland amerika europa afrika asien meer strand wald see fluss dorf haus hause
    hausern weltall erdgeschoss heim zwei
    inglaterra escocia marte casa pueblo ciudad paz dos`),
].join('|')})`;

/** Streets that children ask about, and compounds that only look like streets. */
export const PUBLIC_STREET_NAME = buildAlternation(`
  downing baker pennsylvania privet sesame evergreen wall abbey pudding silk roman
  fifth milch seiden sesam wasser einbahn land bundes liguster schul(?=weg) heim
  ruck rad wander brems um fußball sport spiel tennis park(?=platz) sesamo`);
