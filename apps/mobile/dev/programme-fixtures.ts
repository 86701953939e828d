import type {
  Condition,
  Department,
  Programme,
  ProgrammeYear,
  ScoreType,
  Tuition,
  University,
} from "@/features/catalogue/types";

import { calculateScoreAtRank } from "./scoring-fixtures";

// University and department names are real. Programmes and their figures are invented.

export const UNIVERSITIES: University[] = [
  { code: "1010", name: "Anadolu Üniversitesi", kind: "state", city: "Eskişehir" },
  { code: "1011", name: "Ankara Üniversitesi", kind: "state", city: "Ankara" },
  { code: "2006", name: "Başkent Üniversitesi", kind: "foundation", city: "Ankara" },
  { code: "1022", name: "Boğaziçi Üniversitesi", kind: "state", city: "İstanbul" },
  { code: "1029", name: "Çukurova Üniversitesi", kind: "state", city: "Adana" },
  { code: "3001", name: "Doğu Akdeniz Üniversitesi", kind: "trnc", city: "Gazimağusa" },
  { code: "1034", name: "Ege Üniversitesi", kind: "state", city: "İzmir" },
  {
    code: "1055",
    name: "İstanbul Teknik Üniversitesi",
    kind: "state",
    city: "İstanbul",
    aliases: ["İTÜ"],
  },
  { code: "4052", name: "Kırgızistan-Türkiye Manas Üniversitesi", kind: "abroad", city: "Bişkek" },
  { code: "2039", name: "Koç Üniversitesi", kind: "foundation", city: "İstanbul" },
  {
    code: "1084",
    name: "Orta Doğu Teknik Üniversitesi",
    kind: "state",
    city: "Ankara",
    aliases: ["ODTÜ", "METU"],
  },
  { code: "2060", name: "Yaşar Üniversitesi", kind: "foundation", city: "İzmir" },
];

interface DepartmentSeed {
  department: Department;
  /** The fields that all of the department's programmes share. */
  shared: Partial<Programme> & { scoreType: ScoreType };
  bestRank: number;
}

const ENGINEERING: DepartmentSeed["shared"] = {
  scoreType: "SAY",
  faculty: "Mühendislik Fakültesi",
  minRankRequirement: 300_000,
};
const ASSOCIATE: DepartmentSeed["shared"] = {
  scoreType: "TYT",
  faculty: "Meslek Yüksekokulu",
  durationYears: 2,
};

const DEPARTMENT_SEEDS: DepartmentSeed[] = [
  {
    department: {
      name: "Bilgisayar Mühendisliği",
      englishName: "Computer Engineering",
      aliases: ["CENG"],
    },
    shared: ENGINEERING,
    bestRank: 8_000,
  },
  {
    department: { name: "Bilgisayar Programcılığı", englishName: "Computer Programming" },
    shared: ASSOCIATE,
    bestRank: 110_000,
  },
  {
    department: { name: "Endüstri Mühendisliği", englishName: "Industrial Engineering" },
    shared: ENGINEERING,
    bestRank: 12_000,
  },
  {
    department: { name: "Gazetecilik", englishName: "Journalism" },
    shared: { scoreType: "SOZ", faculty: "İletişim Fakültesi" },
    bestRank: 20_000,
  },
  {
    department: { name: "Hemşirelik", englishName: "Nursing" },
    shared: { scoreType: "SAY", faculty: "Sağlık Bilimleri Fakültesi" },
    bestRank: 40_000,
  },
  {
    department: { name: "Hukuk", englishName: "Law", aliases: ["avukatlık"] },
    shared: { scoreType: "EA", faculty: "Hukuk Fakültesi", minRankRequirement: 100_000 },
    bestRank: 5_000,
  },
  {
    department: { name: "İngilizce Öğretmenliği", englishName: "English Language Teaching" },
    shared: { scoreType: "DIL", faculty: "Eğitim Fakültesi" },
    bestRank: 3_000,
  },
  {
    department: { name: "İşletme", englishName: "Business Administration" },
    shared: { scoreType: "EA", faculty: "İşletme Fakültesi" },
    bestRank: 30_000,
  },
  {
    department: { name: "Makine Mühendisliği", englishName: "Mechanical Engineering" },
    shared: ENGINEERING,
    bestRank: 18_000,
  },
  {
    department: { name: "Matematik", englishName: "Mathematics" },
    shared: { scoreType: "SAY", faculty: "Fen Fakültesi" },
    bestRank: 25_000,
  },
  {
    department: { name: "Psikoloji", englishName: "Psychology", aliases: ["psikolog"] },
    shared: { scoreType: "EA", faculty: "Edebiyat Fakültesi" },
    bestRank: 15_000,
  },
  {
    department: {
      name: "Rehberlik ve Psikolojik Danışmanlık",
      englishName: "Guidance and Psychological Counseling",
      aliases: ["PDR"],
    },
    shared: { scoreType: "EA", faculty: "Eğitim Fakültesi" },
    bestRank: 22_000,
  },
  {
    department: { name: "Tarih", englishName: "History" },
    shared: { scoreType: "SOZ", faculty: "Edebiyat Fakültesi" },
    bestRank: 10_000,
  },
  {
    department: { name: "Tıp", englishName: "Medicine", aliases: ["doktorluk"] },
    shared: {
      scoreType: "SAY",
      faculty: "Tıp Fakültesi",
      durationYears: 6,
      minRankRequirement: 50_000,
    },
    bestRank: 2_000,
  },
  {
    department: { name: "Yapay Zekâ Mühendisliği", englishName: "AI Engineering" },
    shared: ENGINEERING,
    bestRank: 21_000,
  },
];

export const DEPARTMENTS = DEPARTMENT_SEEDS.map(({ department }) => department);

export const CONDITIONS: Condition[] = [
  { code: "22", text: "Bir yıl süreli İngilizce hazırlık sınıfı zorunludur." },
];

/** 2026 to 2023, with a cut-off rank that is 5% better in each earlier year. */
export function buildHistory(scoreType: ScoreType, latestRank: number): ProgrammeYear[] {
  return [2026, 2025, 2024, 2023].map((year, index) => {
    const minRank = Math.round(latestRank * 0.95 ** index);
    return {
      year,
      minScore: calculateScoreAtRank(scoreType, minRank),
      minRank,
      quota: 60,
      filled: 60,
    };
  });
}

function getVariants(
  university: University,
): (Partial<Programme> & { suffix: string; tuition: Tuition })[] {
  if (university.kind === "state" || university.kind === "abroad") {
    return [
      { suffix: " (İngilizce)", tuition: "free", language: "İngilizce", conditionCodes: ["22"] },
      { suffix: "", tuition: "free" },
    ];
  }
  return [
    { suffix: " (Burslu)", tuition: "scholarship" },
    { suffix: " (%50 İndirimli)", tuition: "p50" },
  ];
}

/** Two programmes a department. Within a department, each cut-off rank is 12% after the last. */
function buildUniversityProgrammes(university: University, universityIndex: number): Programme[] {
  return DEPARTMENT_SEEDS.flatMap(({ department, shared, bestRank }, departmentIndex) =>
    getVariants(university).map(({ suffix, ...variant }, variantIndex): Programme => {
      const latestRank = Math.round(bestRank * 1.12 ** (2 * universityIndex + variantIndex));
      return {
        code: `${university.code}${10_000 + 10 * departmentIndex + variantIndex}`,
        universityCode: university.code,
        name: department.name + suffix,
        department: department.name,
        faculty: null,
        city: university.city,
        educationType: "formal",
        language: "Türkçe",
        durationYears: 4,
        history: buildHistory(shared.scoreType, latestRank),
        forecast: { cutoffRank: Math.round(latestRank * 1.02), logisticScale: 0.08 },
        ...shared,
        ...variant,
      };
    }),
  );
}

export const REGULAR_PROGRAMMES = UNIVERSITIES.flatMap(buildUniversityProgrammes);
