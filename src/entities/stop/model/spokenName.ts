import { expandAbbreviations, isAllCapitals } from './expandAbbreviations';

/** Initialisms that contain a vowel, and so look like words in an all-capitals name. */
const INITIALISMS = new Set(
  `ACS APSN AYE BASF BCA BKE CHIJ CTE DSO ECP ICA II IMM ITE KJE KPE LTA MCE NAFA NEA NIE NTU NTUC
  NUH NUS OCBC PEC PIE PSA REC SAF SIA SLE SMA SMU SUTD TPE UMC UOB UWCSEA YMCA`.split(/\s+/),
);

function isInitialism(word: string): boolean {
  return INITIALISMS.has(word) || /\d/.test(word) || !/[AEIOUY]/.test(word);
}

/** Speech engines may spell out a word in capitals, so only initialisms keep them. */
function convertToTitleCase(text: string): string {
  return text.replace(/\b[A-Z][A-Z\d']+\b/g, (word) =>
    isInitialism(word) ? word : word.charAt(0) + word.slice(1).toLowerCase(),
  );
}

/** A stop or road name for speech: "Opp Blk 461" becomes "Opposite Block 461". */
export function getSpokenName(name: string): string {
  const expandedName = expandAbbreviations(name);
  const slashReplacement = expandedName.startsWith('Between ') ? ' and ' : ', ';
  return (isAllCapitals(name) ? convertToTitleCase(expandedName) : expandedName)
    .replace(/'S\b/g, "'s")
    .replace(/ ?\/ ?/g, slashReplacement)
    .replace(/ ?@ ?/g, ' at ')
    .replace(/ ?& ?/g, ' and ');
}
