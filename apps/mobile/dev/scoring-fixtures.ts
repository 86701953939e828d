import type {
  Coefficients,
  RankTable,
  ScoreType,
  Session,
  Subject,
} from "@/features/catalogue/types";

type SubjectRow = [
  code: string,
  session: Session,
  testCode: string,
  name: string,
  englishName: string,
  questionCount: number,
];

const SUBJECT_ROWS: SubjectRow[] = [
  ["tyt_turkish", "TYT", "tyt_turkish", "Türkçe", "Turkish", 40],
  ["tyt_social", "TYT", "tyt_social", "Sosyal Bilimler", "Social Sciences", 20],
  ["tyt_math", "TYT", "tyt_math", "Temel Matematik", "Basic Mathematics", 40],
  ["tyt_science", "TYT", "tyt_science", "Fen Bilimleri", "Science", 20],
  ["ayt_math", "AYT", "ayt_math", "Matematik", "Mathematics", 40],
  ["ayt_physics", "AYT", "ayt_science", "Fizik", "Physics", 14],
  ["ayt_chemistry", "AYT", "ayt_science", "Kimya", "Chemistry", 13],
  ["ayt_biology", "AYT", "ayt_science", "Biyoloji", "Biology", 13],
  [
    "ayt_literature",
    "AYT",
    "ayt_literature_social_1",
    "Türk Dili ve Edebiyatı",
    "Turkish Language and Literature",
    24,
  ],
  ["ayt_history_1", "AYT", "ayt_literature_social_1", "Tarih-1", "History 1", 10],
  ["ayt_geography_1", "AYT", "ayt_literature_social_1", "Coğrafya-1", "Geography 1", 6],
  ["ayt_history_2", "AYT", "ayt_social_2", "Tarih-2", "History 2", 11],
  ["ayt_geography_2", "AYT", "ayt_social_2", "Coğrafya-2", "Geography 2", 11],
  ["ayt_philosophy", "AYT", "ayt_social_2", "Felsefe Grubu", "Philosophy", 12],
  [
    "ayt_religion",
    "AYT",
    "ayt_social_2",
    "Din Kültürü ve Ahlak Bilgisi / Ek Felsefe Grubu",
    "Religion / Additional Philosophy",
    6,
  ],
  ["ydt_language", "YDT", "ydt_language", "Yabancı Dil", "Foreign Language", 80],
];

export const SUBJECTS: Subject[] = SUBJECT_ROWS.map(
  ([code, session, testCode, name, englishName, questionCount]) => ({
    code,
    session,
    testCode,
    name,
    englishName,
    questionCount,
  }),
);

/** The real coefficients, so that tests can expect real scores. */
export const COEFFICIENTS: Coefficients[] = [
  {
    year: 2026,
    scoreType: "SAY",
    base: 121.651533,
    weights: {
      tyt_turkish: 1.230041,
      tyt_social: 1.419954,
      tyt_math: 1.472331,
      tyt_science: 1.16876,
      ayt_math: 3.021516,
      ayt_physics: 2.534732,
      ayt_chemistry: 2.51597,
      ayt_biology: 2.614154,
    },
  },
  {
    year: 2026,
    scoreType: "EA",
    base: 123.339101,
    weights: {
      tyt_turkish: 1.198673,
      tyt_social: 1.383743,
      tyt_math: 1.434794,
      tyt_science: 1.138952,
      ayt_math: 2.944448,
      ayt_literature: 3.282902,
      ayt_history_1: 2.366329,
      ayt_geography_1: 2.545259,
    },
  },
  {
    year: 2026,
    scoreType: "SOZ",
    base: 122.719679,
    weights: {
      tyt_turkish: 1.143933,
      tyt_social: 1.320547,
      tyt_math: 1.369254,
      tyt_science: 1.086951,
      ayt_literature: 3.132983,
      ayt_history_1: 2.258252,
      ayt_geography_1: 2.429017,
      ayt_history_2: 3.236065,
      ayt_geography_2: 2.932634,
      ayt_philosophy: 4.203001,
      ayt_religion: 1.991711,
    },
  },
  {
    year: 2026,
    scoreType: "DIL",
    base: 109.766866,
    weights: {
      tyt_turkish: 1.424785,
      tyt_social: 1.644757,
      tyt_math: 1.705433,
      tyt_science: 1.353802,
      ydt_language: 2.585428,
    },
  },
  {
    year: 2026,
    scoreType: "TYT",
    base: 150.678482,
    weights: {
      tyt_turkish: 2.7138,
      tyt_social: 3.132783,
      tyt_math: 3.248353,
      tyt_science: 2.578599,
    },
  },
  {
    year: 2025,
    scoreType: "SAY",
    base: 132.870958,
    weights: {
      tyt_turkish: 1.198103,
      tyt_social: 1.266319,
      tyt_math: 1.389687,
      tyt_science: 1.070164,
      ayt_math: 2.890266,
      ayt_physics: 2.456507,
      ayt_chemistry: 2.534018,
      ayt_biology: 2.611066,
    },
  },
  {
    year: 2025,
    scoreType: "EA",
    base: 129.335559,
    weights: {
      tyt_turkish: 1.192683,
      tyt_social: 1.260591,
      tyt_math: 1.383401,
      tyt_science: 1.065323,
      ayt_math: 2.877191,
      ayt_literature: 2.943347,
      ayt_history_1: 2.527727,
      ayt_geography_1: 2.846964,
    },
  },
  {
    year: 2025,
    scoreType: "SOZ",
    base: 129.614025,
    weights: {
      tyt_turkish: 1.129983,
      tyt_social: 1.19432,
      tyt_math: 1.310674,
      tyt_science: 1.009318,
      ayt_literature: 2.788612,
      ayt_history_1: 2.394842,
      ayt_geography_1: 2.697298,
      ayt_history_2: 3.802787,
      ayt_geography_2: 2.471897,
      ayt_philosophy: 3.75903,
      ayt_religion: 2.352532,
    },
  },
  {
    year: 2025,
    scoreType: "DIL",
    base: 105.923903,
    weights: {
      tyt_turkish: 1.530156,
      tyt_social: 1.61728,
      tyt_math: 1.774839,
      tyt_science: 1.366759,
      ydt_language: 2.59917,
    },
  },
  {
    year: 2025,
    scoreType: "TYT",
    base: 145.471348,
    weights: {
      tyt_turkish: 2.827198,
      tyt_social: 2.988169,
      tyt_math: 3.279285,
      tyt_science: 2.525296,
    },
  },
];

const MAX_SCORE = 560;
const SCORE_RANGE = 440;
const SCORE_STEP = 20;

/** Power curves that roughly follow the 2026 distributions. */
const RANK_CURVES: Record<ScoreType, { candidateCount: number; exponent: number }> = {
  SAY: { candidateCount: 1_100_000, exponent: 2 },
  EA: { candidateCount: 1_400_000, exponent: 3.3 },
  SOZ: { candidateCount: 1_100_000, exponent: 4 },
  DIL: { candidateCount: 130_000, exponent: 1.7 },
  TYT: { candidateCount: 2_200_000, exponent: 2.4 },
};

/** The inverse of the 2026 rank curve, rounded to two decimals. */
export function calculateScoreAtRank(scoreType: ScoreType, rank: number): number {
  const { candidateCount, exponent } = RANK_CURVES[scoreType];
  const score = MAX_SCORE - SCORE_RANGE * (rank / candidateCount) ** (1 / exponent);
  return Number(score.toFixed(2));
}

function buildRankTable({ year, scoreType }: Coefficients): RankTable {
  const { candidateCount, exponent } = RANK_CURVES[scoreType];
  const maxRank = candidateCount * 0.9 ** (2026 - year);
  const points = Array.from({ length: SCORE_RANGE / SCORE_STEP + 1 }, (_, index) => ({
    score: MAX_SCORE - index * SCORE_STEP,
    rank: Math.max(1, Math.round(maxRank * ((index * SCORE_STEP) / SCORE_RANGE) ** exponent)),
  }));
  return { year, scoreType, points };
}

export const RANK_TABLES = COEFFICIENTS.map(buildRankTable);
