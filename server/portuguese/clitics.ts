const PRONOUN = "(?:me|te|se|[nv]os|lhes?|(?:[lnmt]|lh)?[oa]s?)";
const FUTURE_ENDING = "(?:ei|as|a|emos|eis|ao|ia|ias|iamos|ieis|iam)";

const PROCLISIS = /^(?:me|te|se|[nv]os|lhes?) ([a-z]+)$/;
const MESOCLISIS = new RegExp(`^([a-z]+?)r?(?:-${PRONOUN}){1,2}-(${FUTURE_ENDING})$`);
const ENCLISIS = new RegExp(`^([a-z]+)-(${PRONOUN})(?:-${PRONOUN})?$`);

/** Restores the consonant that `verb` drops before `pronoun`: fazê-lo, fi-lo, vamo-nos. */
function restoreFinalConsonant(verb: string, pronoun: string): string[] {
  const isAssimilatedPronoun = /^l[oa]s?$/.test(pronoun);
  if (verb.endsWith("mo") && (isAssimilatedPronoun || pronoun.startsWith("no"))) {
    return [`${verb}s`];
  }
  if (!isAssimilatedPronoun) {
    return [verb];
  }
  return verb.endsWith("m") ? [verb.replace(/m$/, "ns")] : [`${verb}r`, `${verb}z`, `${verb}s`];
}

/** Lists the verb forms that normalized `text` may be once its pronouns are removed. */
export function removeClitics(text: string): string[] {
  const [, procliticVerb] = PROCLISIS.exec(text) ?? [];
  if (procliticVerb) {
    return [procliticVerb];
  }
  const [, futureStem, futureEnding] = MESOCLISIS.exec(text) ?? [];
  if (futureStem && futureEnding) {
    return [`${futureStem}r${futureEnding}`];
  }
  const [, verb, pronoun] = ENCLISIS.exec(text) ?? [];
  return verb && pronoun ? restoreFinalConsonant(verb, pronoun) : [];
}
