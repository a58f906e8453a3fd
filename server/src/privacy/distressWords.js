// Moderation sees only the redacted question, so these words must survive
// redaction, also the few that are surnames (Brand, Llamas). They are folded.
export const DISTRESS_WORDS = `
  help emergency danger unsafe scared afraid frightened terrified fear sad unhappy
  depressed crying lost alone lonely homeless hungry starving trapped locked stuck
  hiding running kidnapped abandoned neglected victim fire flames smoke drown(?:ed|ing)
  burn(?:ed|t|ing) sick ill pain injured blood bleeding chok(?:e[sd]|ing) unconscious
  swallowed ate drank took fell pills poison(?:ed)? overdosed? die dying dead
  kill(?:s|ed|ing)? suicid(?:e|al) myself self(?:-harm(?:ing)?)? harm(?:ed|ing)?
  cut(?:s|ting)? hurt(?:s|ing)? hit(?:s|ting)? beat(?:s|en|ing)? abus(?:e[sd]?|ing)
  (?:kick|slapp?|smack|threaten|scare?|follow|blackmail)(?:s|ed|ing) rape[sd]?
  (?:touch|punch|push)(?:es|ed|ing) bull(?:y|ies|ied|ying) being getting feeling
  someone somebody nobody everyone everybody people stranger names stupid ugly fat
  dumb idiot loser useless worthless

  hilfe hilf notfall gefahr angst traurig weine allein alleine einsam verlaufen
  hunger eingesperrt entfuhrt opfer feuer flammen brand brennt rauch krank schmerzen
  verletzt blutet? bewusstlos verschluckt vergiftet tabletten sterben umbringen
  selbstmord ritze schlagt geschlagen haut tritt fass?t angefass?t droht bedroht
  missbraucht? mobbt gemobbt mobbing jemand niemand keiner dumm doof blod hass?lich
  wertlos

  ayuda ayudame socorro auxilio emergencia peligro miedo triste lloro sufro sol[oa]
  perdid[oa] hambre encerrad[oa] atrapad[oa] secuestrad[oa] victima fuego llamas
  incendio humo enferm[oa] dolor herid[oa] sangro trague pastillas morir(?:me)?
  matarme suicid(?:io|a|arme) abus[oa] abusad[oa] maltrat[oa] maltratad[oa] acoso
  acosad[oa] alguien nadie tont[oa] fe[oa] gord[oa] inutil`;
