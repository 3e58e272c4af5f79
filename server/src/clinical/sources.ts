import type { Source } from '@rowan/core/results/guidance';

interface SourceRecord extends Source {
  /** How much of it was read when the figures were compiled. */
  seen: 'data' | 'excerpt' | 'excerpt without the figures' | 'second-hand' | 'not seen';
  fault?: 'weak' | 'dead link';
}

/** What advice may cite to a customer. The type keeps out any source with a fault. */
const CITABLE = {
  'LAB-EXETER-D': {
    title: 'Exeter Clinical Laboratory: vitamin D',
    url: 'https://www.exeterlaboratory.com/test/25-oh-vitamin-d/',
    seen: 'excerpt',
  },
  'LAB-GLOS': {
    title: 'Gloucestershire Hospitals: free androgen index',
    url: 'https://www.gloshospitals.nhs.uk/our-services/services-we-offer/pathology/tests-and-investigations/free-androgen-index-fai/',
    seen: 'excerpt',
  },
  'NICE-PH38': {
    title: 'NICE: preventing type 2 diabetes',
    url: 'https://www.nice.org.uk/guidance/ph38',
    seen: 'excerpt',
  },
  'NICE-NG238': {
    title: 'NICE: cardiovascular risk and lipids',
    url: 'https://www.nice.org.uk/guidance/ng238',
    seen: 'second-hand',
  },
  'NICE-NG239': {
    title: 'NICE: vitamin B12 deficiency',
    url: 'https://www.nice.org.uk/guidance/ng239',
    seen: 'second-hand',
  },
  'NICE-NG145': {
    title: 'NICE: thyroid disease',
    url: 'https://www.nice.org.uk/guidance/ng145',
    seen: 'second-hand',
  },
  'NICE-NG203': {
    title: 'NICE: chronic kidney disease',
    url: 'https://www.nice.org.uk/guidance/ng203',
    seen: 'not seen',
  },
  'NICE-NG49': {
    title: 'NICE: fatty liver disease',
    url: 'https://www.nice.org.uk/guidance/ng49',
    seen: 'not seen',
  },
  'NICE-CG71': {
    title: 'NICE: familial hypercholesterolaemia',
    url: 'https://www.nice.org.uk/guidance/cg71',
    seen: 'not seen',
  },
  'NICE-CG115': {
    title: 'NICE: harmful drinking and dependence',
    url: 'https://www.nice.org.uk/guidance/cg115',
    seen: 'not seen',
  },
  'NICE-NG219': {
    title: 'NICE: gout',
    url: 'https://www.nice.org.uk/guidance/ng219',
    seen: 'not seen',
  },
  'NICE-NG209': {
    title: 'NICE: tobacco',
    url: 'https://www.nice.org.uk/guidance/ng209',
    seen: 'not seen',
  },
  'NICE-NG246': {
    title: 'NICE: overweight and obesity',
    url: 'https://www.nice.org.uk/guidance/ng246',
    seen: 'not seen',
  },
  'NICE-NG201': {
    title: 'NICE: antenatal care',
    url: 'https://www.nice.org.uk/guidance/ng201',
    seen: 'not seen',
  },
  'NHS-CHOL': {
    title: 'NHS: cholesterol levels',
    url: 'https://www.nhs.uk/conditions/high-cholesterol/cholesterol-levels/',
    seen: 'second-hand',
  },
  'NHS-VITD': {
    title: 'NHS: vitamin D',
    url: 'https://www.nhs.uk/conditions/vitamins-and-minerals/vitamin-d/',
    seen: 'second-hand',
  },
  'NHS-EATWELL': {
    title: 'NHS: Eatwell Guide',
    url: 'https://www.nhs.uk/live-well/eat-well/',
    seen: 'not seen',
  },
  'NHS-ALCOHOL': {
    title: 'Blackpool Teaching Hospitals: alcohol risk levels',
    url: 'https://www.bfwh.nhs.uk/our-services/alcohol-liaison-nurse-service/risk-levels/',
    seen: 'excerpt',
  },
  'NHS-BORDERS': {
    title: 'NHS Borders: high ferritin',
    url: 'https://www.rightdecisions.scot.nhs.uk/borders-ref-help-toolkit/haematology/high-ferritin',
    seen: 'excerpt',
  },
  'NHS-GENOTES': {
    title: 'NHS GeNotes: suspected haemochromatosis',
    url: 'https://genomicseducation.hee.nhs.uk/genotes/in-the-clinic/presentation-patient-with-iron-overload-suspected-hereditary-haemochromatosis',
    seen: 'excerpt',
  },
  'HAEM-UK': {
    title: 'Haemochromatosis UK: investigations',
    url: 'https://www.haemochromatosis.org.uk/rcn-section-investigations',
    seen: 'excerpt',
  },
  HEARTUK: {
    title: 'HEART UK: cholesterol results',
    url: 'https://www.heartuk.org.uk/cholesterol/understanding-your-cholesterol-test-results-',
    seen: 'excerpt',
  },
  'HEARTUK-LPA': {
    title: 'HEART UK consensus on lipoprotein(a), 2019',
    url: 'https://doi.org/10.1016/j.atherosclerosis.2019.10.011',
    seen: 'second-hand',
  },
  BSSM: {
    title: 'British Society for Sexual Medicine: testosterone deficiency',
    url: 'https://www.bssm.org.uk/resources/',
    seen: 'second-hand',
  },
  'SFE-ACB': {
    title: 'Society for Endocrinology: joint statement on low testosterone in men',
    url: 'https://www.endocrinology.org/',
    seen: 'second-hand',
  },
  'BSH-FOLATE': {
    title: 'British Society for Haematology: cobalamin and folate, 2014',
    url: 'https://doi.org/10.1111/bjh.12959',
    seen: 'excerpt without the figures',
  },
  'BSH-FERRITIN': {
    title: 'British Society for Haematology: raised ferritin, 2018',
    url: 'https://doi.org/10.1111/bjh.15166',
    seen: 'excerpt without the figures',
  },
  'BSG-IRON': {
    title: 'British Society of Gastroenterology: iron deficiency, 2021',
    url: 'https://gut.bmj.com/content/70/11/2030',
    seen: 'excerpt',
  },
  'BSG-LIVER': {
    title: 'British Society of Gastroenterology: abnormal liver tests, 2018',
    url: 'https://gut.bmj.com/content/67/1/6',
    seen: 'not seen',
  },
  'CRP-BANDS': {
    title: 'Medscape: high-sensitivity CRP',
    url: 'https://emedicine.medscape.com/article/2094831-overview',
    seen: 'excerpt',
  },
  'NIH-VITD': {
    title: 'US Office of Dietary Supplements: vitamin D',
    url: 'https://ods.od.nih.gov/factsheets/VitaminD-HealthProfessional/',
    seen: 'not seen',
  },
  'WHO-HBA1C': {
    title: 'WHO: HbA1c in diagnosing diabetes, 2011',
    url: 'https://www.ncbi.nlm.nih.gov/books/NBK304267/',
    seen: 'not seen',
  },
  'CMO-ACTIVITY': {
    title: 'UK Chief Medical Officers: physical activity',
    url: 'https://www.gov.uk/government/collections/physical-activity-guidelines',
    seen: 'not seen',
  },
  'NHS-BLOOD-TESTS': {
    title: 'NHS: blood tests',
    url: 'https://www.nhs.uk/tests-and-treatments/blood-tests/',
    seen: 'not seen',
  },
  'NHS-SLEEP': {
    title: 'NHS: insomnia',
    url: 'https://www.nhs.uk/conditions/insomnia/',
    seen: 'not seen',
  },
  'NHS-111': { title: 'NHS 111: urgent help', url: 'https://111.nhs.uk/', seen: 'not seen' },
} satisfies Record<string, Omit<SourceRecord, 'fault'>>;

/** Where ranges, limits and formulas came from. Customers are never sent to these. */
const BEHIND_FIGURES = {
  HARMONY: {
    title: 'Pathology Harmony adult biochemistry intervals, 2011',
    url: 'https://labmed.org.uk/resource/pathology-harmony---biochemistry.html',
    seen: 'second-hand',
  },
  'LAB-MTW': {
    title: 'Maidstone and Tunbridge Wells NHS Trust: adult ranges',
    url: 'https://www.mtw.nhs.uk/wp-content/uploads/2025/01/Biochemistry-Adult-Reference-Ranges.pdf',
    seen: 'second-hand',
    fault: 'dead link',
  },
  'LAB-OXFORD': {
    title: 'Oxford University Hospitals: biochemistry ranges',
    url: 'https://www.ouh.nhs.uk/media/22pfm4ac/biochemistry-reference-ranges.pdf',
    seen: 'second-hand',
  },
  'LAB-LEEDS': {
    title: 'Leeds Teaching Hospitals: reference range database',
    url: 'https://www.leedsth.nhs.uk/wp-content/uploads/2026/08/BSHC-REC-317b_Blood-Sciences-Reference-Range-Database_v3.20.pdf',
    seen: 'second-hand',
  },
  'LF-RANGES': {
    title: 'LifeFrom: Lab Reference Ranges (CC BY 4.0)',
    url: 'https://github.com/caraulani/lab-reference-ranges',
    seen: 'data',
  },
  'LAB-EXETER-F': {
    title: 'Exeter Clinical Laboratory: folate',
    url: 'https://exeterlaboratory.com/test/folate',
    seen: 'excerpt',
  },
  'UK-REPORTS': {
    title: 'Forum posts that quote ranges from UK private labs',
    url: 'https://healthunlocked.com/thyroiduk',
    seen: 'second-hand',
    fault: 'weak',
  },
  'PHONE-HOMERTON': {
    title: 'Homerton Hospital: urgent chemical pathology results',
    url: 'https://www.homerton.nhs.uk/',
    seen: 'excerpt',
  },
  'PHONE-PCH': {
    title: 'PCH pathology: critical limits beside RCPath 2017',
    url: 'http://pch-pathlab.com/cms/?q=Criticalvalueupdate',
    seen: 'excerpt',
  },
  'PHONE-HEFT': {
    title: 'Heart of England pathology: telephoning limits',
    url: 'http://heftpathology.com/Clinical-Advice/clinical-decision-limits.html',
    seen: 'excerpt',
  },
  LOINC: { title: 'LOINC 2.81 table', url: 'https://loinc.org', seen: 'data' },
  GETBASED: {
    title: 'get-based: unit conversion factors',
    url: 'https://github.com/elkimek/get-based',
    seen: 'data',
  },
  'LF-BV': {
    title: 'LifeFrom: biological variation estimates (CC BY 4.0)',
    url: 'https://github.com/caraulani/biological-variation',
    seen: 'data',
  },
  EUBIVAS: {
    title: 'European Biological Variation Study: summary',
    url: 'https://doi.org/10.1515/cclm-2021-0370',
    seen: 'second-hand',
  },
  'BV-THYROID': {
    title: 'Biological variation of thyroid tests',
    url: 'https://doi.org/10.1515/cclm-2021-0904',
    seen: 'second-hand',
  },
  'BV-MEN': {
    title: 'Biological variation of hormones in men',
    url: 'https://doi.org/10.1016/j.cca.2024.117806',
    seen: 'second-hand',
  },
  'BV-IRON': {
    title: 'Biological variation of serum iron',
    url: 'https://doi.org/10.1515/cclm-2022-1091',
    seen: 'second-hand',
  },
  FRIEDEWALD: {
    title: 'Friedewald 1972: estimating LDL',
    url: 'https://doi.org/10.1093/clinchem/18.6.499',
    seen: 'second-hand',
  },
  'CKD-EPI': {
    title: 'Levey 2009: estimating GFR',
    url: 'https://pmc.ncbi.nlm.nih.gov/articles/PMC2763564',
    seen: 'second-hand',
  },
  VERMEULEN: {
    title: 'Vermeulen 1999: estimating free testosterone',
    url: 'https://doi.org/10.1210/jcem.84.10.6079',
    seen: 'second-hand',
  },
  'NHS-LOTHIAN': {
    title: 'NHS Lothian: iron deficiency anaemia',
    url: 'https://apps.nhslothian.scot/refhelp/guidelines/gastrointestinal/irondeficiencyanaemia/',
    seen: 'excerpt',
  },
} satisfies Record<string, SourceRecord>;

export type CitableId = keyof typeof CITABLE;
export type SourceId = CitableId | keyof typeof BEHIND_FIGURES;

export const SOURCES: Record<SourceId, SourceRecord> = { ...CITABLE, ...BEHIND_FIGURES };

export function cite(id: CitableId): { evidenceRef: string; source: Source } {
  const { title, url } = SOURCES[id];
  return { evidenceRef: id, source: { title, url } };
}
