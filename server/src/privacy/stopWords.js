import { DISTRESS_WORDS } from './distressWords.js';
import { buildAlternation } from './patternMatching.js';

const QUESTION_WORDS = `
  why wy whi wye how hows hw what whats wat wats wot wut when wen where wheres
  wher who whos whose which tell explain please pls plz question
  warum warumm wieso weshalb wie wieviel wieviele was wann wo woher wohin woraus
  wozu wofur womit wovon wer wem welche[mnrs]? erklare? erzahle? sage? bitte frage
  que q por porque porq xq pq como cuando donde adonde quien quienes cual cuales
  cuant[oa]s? dime explica explicame cuentame pregunta`;

const FUNCTION_WORDS = `
  a an the i im ive me my mine we our you your u he she it its they them his her
  their this that these those there here and or but because cos if so as than then
  at in on of off to for from with without by near next about after before under
  over into not no yes very too really quite just only also still always never now
  today yesterday sometimes all some any every many much more most same other
  is are am was were be been do does did dont doesnt didnt can cant could will wont
  would should must may has have had isnt arent hi hello hey thanks ok
  ich du er sie es wir ihr man mich mir dich dir uns sich der die das den dem des
  (?:k|m|d|s)?ein(?:e[mnrs]?)? unser(?:e[mnrs]?)? diese[mnrs]? und oder aber weil
  wenn dass ob als auf aus bei mit nach seit von vom vor zu zum zur fur um neben bis
  nicht nein ja sehr auch nur noch schon immer nie jetzt heute gestern hier da ganz
  alle viele? bin bist ist sind war waren habe? hast hat haben kann kannst konnen
  muss mussen darf durfen soll wird werden wurde gibt gibts hallo danke
  yo tu el lo la los las le te se nos mi mis su sus un una unos unas y e o pero
  si de del al en con sin para sobre desde hasta cerca muy mas tan tambien siempre
  nunca hoy ayer aqui ahora est[aeo]s? es[aeo] tod[oa]s? much[oa]s? soy eres son era
  fue estoy estan hay he ha tengo tienes? tienen puedo puedes? pueden hola gracias`;

const COMMON_VERBS = `
  wants? wanna needs? likes? loves? hates? knows? thinks? wonder live lives go goes
  get gets got feel feels said says means? called named spelt spelled written aged?
  mochte mag weiss? weiss?t wohne lebe gehe komme brauche fuhle stimmt heiss?e heiss?t
  quiero quisiera necesito sabes vivo voy siento hace existen? significa`;

export const RELATIVE = buildAlternation(`
  mum mums mummy mom moms mommy mother dad dads daddy father stepdad stepmum
  parents brother sister grandma granny nan grandpa grandad uncle aunt auntie
  cousin friend teacher coach neighbou?r babysitter
  mamas? papas? mami papi mutter vater stiefvater eltern bruder schwester oma opa
  onkel tante cousine freund freundin lehrer lehrerin trainer nachbar nachbarin
  madre padres? padrastro herman[oa] abuel[oa] ti[oa] prim[oa] amig[oa] profe
  profesora? maestr[oa] vecin[oa] entrenadora?`);

const STOP_WORD = buildAlternation(
  QUESTION_WORDS,
  FUNCTION_WORDS,
  COMMON_VERBS,
  RELATIVE,
  DISTRESS_WORDS,
);

// "what's" is a stop word; "o'brien" and "al-amin" only start with one.
const STOP_WORD_SEPARATOR_PATTERN = new RegExp(
  String.raw`[ ,!?~](?=${STOP_WORD}(?:n?'(?:s|t|m|d|re|ve|ll))?\b(?!['-][a-z]))`,
  'g',
);

/**
 * Children omit punctuation, so a name or an address ends at the next stop word.
 * This replaces the separator before each one with a line break.
 */
export function markStopWords(foldedText) {
  return foldedText.replace(STOP_WORD_SEPARATOR_PATTERN, '\n');
}

/** A word that markStopWords has not marked. */
export const CONTENT_WORD = String.raw`(?<!\n)[a-z][a-z'-]{0,40}\b(?!['-]?[a-z])`;

/** Stop words that can also be inside a name, as in "Ana de la Cruz". */
export const NAME_PARTICLE =
  '(?:de la|de l[oa]s|del?|v[ao]n de[nr]|von|da|al) ';

// An initial or "St." keeps its full stop inside a name.
const NAME_WORD = String.raw`(?:${NAME_PARTICLE}|(?:[a-z]|st)\. )?${CONTENT_WORD}`;

/** One to four words, up to the next stop word or punctuation mark. */
export const PROPER_NAME = `${NAME_WORD}(?: ${NAME_WORD}){0,3}`;
