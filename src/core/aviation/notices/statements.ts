// Cuts a notice into its statements that something is closed or out of use.

// "DUE WIP RWY 09 WILL BE CLSD TO LDG" is { subject: "RWY 09", state: "closed", qualifier: "TO LDG" }.
export type Statement = {
  subject: string;
  state: State;
  qualifier: string;
  // As the notice has it
  words: string;
};

const STATES = {
  closed: '(?<!NOT )(?:CLSD|CLOSED)|CL(?= DUE)|CLOSURES?(?! MARK| LGT)|FERMEE?|CERRAD[AO]',
  unserviceable: 'U/S|UNSERVICEABLE|OTS|OUT OF (?:SER|USE|ORDER)\\w*|INOP(?:ERATIVE)?|UNREL(?:IABLE)?',
  'not available':
    '(?:NOT (?:BE )?|UN)(?:AVBL|AVAILABLE|USABLE|PROVIDED|POSS(?:IBLE)?|SERVICEABLE|IN USE|OPERATIONAL)|OUT OF STOCK|SWITCHED OFF|^NO(?= )',
  'not allowed':
    'PROHIBIT+ED|FORBIDDEN|BLOCKED|NA|NOT (?:ALLOWED|PERMITTED|AUTH\\w*|(?:TO )?BE USED)|(?<=\\d[LCR]?[:,]? )NO(?= LDG| LANDING| TKOF| TAKE)',
  suspended: 'SUSPENDED',
  withdrawn: 'WITHDRAWN|DECOMMISSIONED',
  'on test': 'ON TEST',
  downgraded: 'DOWNGRADED',
};
export type State = keyof typeof STATES;

const STATE_NAMES = Object.keys(STATES) as State[];
const ANY_STATE = new RegExp(
  `\\b(?=\\w)(?:${Object.values(STATES)
    .map((words) => `(${words})`)
    .join('|')})\\b`,
  'g',
);

// The point in a frequency ends no sentence.
const END_OF_SENTENCE = /[.;](?!\d) ?| (?=[DFG]\) |RMK\b|REF(?:ER)? |CREATED:)/g;
const OTHER_STATEMENT = /^.*\b(?:AVBL|AVAILABLE)\b/;
const CONDITION = /\b(?:WHEN|WHENEVER|WHILE|IF|UNLESS|IN CASE OF|(?:DURING|DRG) (?:THE )?(?:RWY|AD))\b[^,]*$/;

// Neither a reason nor a linking word changes what is closed, or to whom.
const REASON_BEFORE = /\bDUE (?!(?:TO )?RWY ?\d)(?:TO )?\w+(?: (?:ON|AT|OF) (?:THE )?\w+(?: [A-Z]\d?\b)?)?/;
const REASON_AFTER =
  /\b(?:DUE|FOR (?:RWY |\w+ED )?(?:MAINT|WIP|WORK|REPAIR|CONST|INSP)\w*)\b(?: TO)?.*?(?=\b(?:EXC|EXCEPT|(?:TO|FOR) (?:VFR|ACFT WINGSPAN))\b|$)/;
const LINKING_WORDS =
  /\b(?:THE|IS|ARE|WILL|SHALL|HAS|(?:TO )?BE|BEEN|REMAINS?|NOW|STILL|TEMP(?:O|ORARY|ORARILY)?|PERM(?:ANENTLY)?|COMPLETELY|FULLY|TOTALLY|USE OF)\b ?/g;

// "CLOSURE OF RWY 09 FOR LDG", "NO FUEL AVBL"
const SUBJECT_AFTER_STATE =
  /^(?:OF )?(.*?)(?: (?:AVBL|AVAILABLE|POSS\w*|ALLOWED|PERMITTED)\b|(?= (?:TO|FOR|EXC\w*) )|$)(.*)/;

// Enough for the longest list of taxiways, and it bounds the work on a very long text.
const MAX_CHARACTERS = 600;

export function statementsIn(body: string): Statement[] {
  return cutAt(body, END_OF_SENTENCE).flatMap(statementsInSentence);
}

function statementsInSentence(sentence: string): Statement[] {
  const statements: Statement[] = [];
  let start = 0;
  for (let match = ANY_STATE.exec(sentence); match; match = ANY_STATE.exec(sentence)) {
    const stateWords = match[0];
    const state = STATE_NAMES[match.lastIndexOf(stateWords) - 1];
    const before = sentence.slice(start, match.index).slice(-MAX_CHARACTERS).replace(OTHER_STATEMENT, '');
    start = match.index + stateWords.length;
    const after = sentence.slice(start, start + MAX_CHARACTERS);
    if (state && !CONDITION.test(before)) {
      statements.push({
        ...subjectAndQualifier(before, after),
        state,
        words: abridge(before) + stateWords + after,
      });
    }
  }
  return statements;
}

function subjectAndQualifier(before: string, after: string): Pick<Statement, 'subject' | 'qualifier'> {
  const subject = trimMarks(before.replace(REASON_BEFORE, '').replace(LINKING_WORDS, ''));
  const qualifier = trimMarks(after.replace(REASON_AFTER, ''));
  if (subject) return { subject, qualifier };
  const [, laterSubject = '', rest = ''] = SUBJECT_AFTER_STATE.exec(qualifier) ?? [];
  return { subject: laterSubject.replace(LINKING_WORDS, ''), qualifier: trimMarks(rest) };
}

function trimMarks(words: string): string {
  return words.replace(/^[ ,:-]+|[ ,:-]+$/g, '');
}

// Keeps how a long subject opens and ends, so that a short quotation still reaches its state.
function abridge(words: string): string {
  return words.replace(/^(.{18,30}) .{12,}? (.{15,28})$/, '$1 … $2');
}

// Cuts folded text at the first match, or at all of a global pattern's. Hermes compiles a pattern anew
// for each `split`.
export function cutAt(words: string, separator: RegExp): string[] {
  return words.replace(separator, '\n').split('\n');
}
