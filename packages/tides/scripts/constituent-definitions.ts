import type { ConstituentDefinition } from '../src/harmonics/constituent-codec';

/** Equilibrium arguments by nodal group. M1's constant is NOAA's, which is not Schureman's −90. */
const ARGUMENTS_BY_GROUP: Record<string, Record<string, string>> = {
  solar: {
    SA: 'h',
    SSA: '2h',
    SA_KV: 'h-q',
    S1: 'T',
    S1_KV: 'T+q-90',
    P1: 'T-h+90',
    PI1: 'T-2h+q+90',
    PSI1: 'T+2h-q-90',
    PHI1: 'T+3h-90',
    S2: '2T',
    T2: '2T-h+q',
    R2: '2T+h-q+180',
  },
  MM: { MM: 's-p' },
  MF: { MF: '2s' },
  O1: { O1: 'T-2s+h+90', Q1: 'T-3s+h+p+90', '2Q1': 'T-4s+h+2p+90', RHO1: 'T-3s+3h-p+90' },
  J1: { J1: 'T+s+h-p-90', CHI1: 'T-s+3h-p-90', THETA1: 'T+s-h+p-90', TAU1: 'T-2s+3h-90' },
  OO1: { OO1: 'T+2s+h-90' },
  M1: { M1: 'T-s+h+p-69.67' },
  K1: { K1: 'T+h-90' },
  M2: {
    M2: '2T-2s+2h',
    N2: '2T-3s+2h+p',
    '2N2': '2T-4s+2h+2p',
    MU2: '2T-4s+4h',
    NU2: '2T-3s+4h-p',
    EPS2: '2T-5s+4h+p',
    LAMBDA2: '2T-s+p+180',
    MA2: '2T-2s+h',
    MB2: '2T-2s+3h',
    ALPHA2: '2T-2s+h+q+180',
    'M(KS)2': '2T-2s+3h-q',
  },
  L2: { L2: '2T-s+2h-p+180' },
  K2: { K2: '2T+2h' },
  KJ2: { KJ2: '2T+s+2h-p' },
  M3: { M3: '3T-3s+3h' },
};

const ALIASES: Record<string, string> = {
  LAM2: 'LAMBDA2',
  RHO: 'RHO1',
  EP2: 'EPS2',
  ETA2: 'KJ2',
  RP1: 'PSI1',
  M: 'M2',
  S: 'S2',
  N: 'N2',
  L: 'L2',
  K: 'K2',
  O: 'O1',
  P: 'P1',
};

/** Compounds that are not the plain sum of the letters in their names. */
const IRREGULAR_COMPOUNDS: Record<string, string> = {
  MSF: 'S-M',
  SIGMA1: '2O-P',
  MP1: 'M-P',
  NO1: 'N-O',
  SO1: 'S-O',
  '2PO1': '2P-O',
  TK1: 'T2-K1',
  KP1: 'K-P',
  OO2: 'O+Q1',
  '2SM2': '2S-M',
  MSN2: 'M+S-N',
  MNS2: 'M+N-S',
  MKS2: 'M+K-S',
  SKM2: 'S+K-M',
  '2NS2': '2N-S',
  MLN2S2: 'M+L+N-2S',
  '2ML2S2': '2M+L-2S',
  '2MS2K2': '2M+S-2K',
  MKL2S2: 'M+K+L-2S',
  M2KS2: 'M+2K-2S',
  '2SNMK2': '2S+N-M-K',
  '2KMSN2': '2K+M-S-N',
  '2MK3': '2M-K1',
  '2MLS4': '2M+L-S',
  '3MS4': '3M-S',
  '3KM5': 'K+K1+M',
  '3MP5': '3M-P',
  '2NMLS6': '2N+M+L-S',
  '2MLNS6': '2M+L+N-S',
  '3MLS6': '3M+L-S',
  '2MS8': '2M+2S',
  '2MN8': '2M+2N',
  '4MLS8': '4M+L-S',
};

const ANGLE_SYMBOLS = ['T', 's', 'h', 'p', 'q'];

/** Parses a sum such as "2T-s+180". A constant has the symbol ''. */
function parseSum(expression: string): { symbol: string; count: number }[] {
  return expression.split(/(?=[+-])/).map((term) => {
    const [, sign, digits, symbol = ''] = /^([+-]?)([\d.]*)(.*)$/.exec(term) ?? [];
    return { symbol, count: Number(`${sign}${digits || 1}`) };
  });
}

function findBasicConstituent(name: string): ConstituentDefinition | undefined {
  for (const [group, expressions] of Object.entries(ARGUMENTS_BY_GROUP)) {
    const expression = expressions[name];
    if (!expression) continue;
    const getCount = (symbol: string): number =>
      parseSum(expression).find((term) => term.symbol === symbol)?.count ?? 0;
    return {
      name,
      coefficients: ANGLE_SYMBOLS.map(getCount),
      offsetDeg: getCount(''),
      nodalTerms: group === 'solar' ? [] : [{ group, count: 1 }],
    };
  }
  return undefined;
}

function createCompound(name: string, expression: string): ConstituentDefinition {
  const members = parseSum(expression).map(({ symbol, count }) => ({ ...resolveConstituent(symbol), count }));
  return {
    name,
    coefficients: ANGLE_SYMBOLS.map((_, index) =>
      members.reduce((sum, member) => sum + member.count * member.coefficients[index]!, 0),
    ),
    offsetDeg: members.reduce((sum, member) => sum + member.count * member.offsetDeg, 0),
    nodalTerms: members.flatMap(({ nodalTerms, count }) => nodalTerms.map(({ group }) => ({ group, count }))),
  };
}

/** The suffix of name is its cycles per day, which decides between K1 and K2, and gives the multiple of an overtide. */
function findRegularCompound(name: string): ConstituentDefinition | undefined {
  const [, letters, suffix] = /^((?:\d?[MSNLKOP])+)(\d+)$/.exec(name) ?? [];
  if (!letters) return undefined;
  const species = Number(suffix);
  const expression =
    letters.length === 1 && species % 2 === 0 ? `${species / 2}${letters}` : letters.replace(/(?<=[A-Z])(?=.)/g, '+');
  return [expression, expression.replace('K', 'K1')]
    .map((candidate) => createCompound(name, candidate))
    .find(({ coefficients }) => coefficients[0] === species);
}

/** Throws when databaseName has no definition. */
export function resolveConstituent(databaseName: string): ConstituentDefinition {
  const name = ALIASES[databaseName.toUpperCase()] ?? databaseName.toUpperCase();
  const expression = IRREGULAR_COMPOUNDS[name];
  const definition = expression
    ? createCompound(name, expression)
    : (findBasicConstituent(name) ?? findRegularCompound(name));
  if (!definition) throw new Error(`constituent has no definition: databaseName=${databaseName}`);
  return definition;
}
