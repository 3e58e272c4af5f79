import type { MarkerCode } from '@rowan/core/markers/marker';
import type { StarterItem } from './starter-item';

const THYROID: MarkerCode[] = ['tsh', 'ft4', 'ft3'];
const TESTOSTERONE: MarkerCode[] = ['testosterone', 'free_testosterone', 'fai', 'shbg'];
const IRON: MarkerCode[] = ['ferritin', 'transferrin_saturation', 'iron', 'tibc'];
const PROTEINS: MarkerCode[] = ['albumin', 'total_protein', 'globulin'];

/** These explain and urge no plan action, so they can be shown to anyone. */
export const MARKER_ARTICLES: StarterItem[] = [
  {
    artwork: 'range',
    title: 'How to read a blood result',
    summary: 'What a range is, why numbers wobble, and when a change is worth noticing.',
    goals: ['general'],
    sources: ['NHS-BLOOD-TESTS', 'NHS-111'],
    body: `A blood result is a snapshot: one sample, on one morning. It is most useful beside your other results, your earlier tests and how you feel.

## Where a range comes from

Many ranges are drawn to include 95 in every 100 healthy people. That leaves five who are perfectly well and still fall outside. Test twenty markers, and it is quite likely that one will be flagged by chance.

Other limits, such as those for cholesterol and HbA1c, mark the point where long-term risk starts to climb. Either way, a flag is a reason to look more closely. It is **not a diagnosis**.

## Why numbers wobble

- Your body varies with meals, sleep, exercise and the time of day.
- A cold or an injury can shift some markers for weeks.
- Every lab machine has a small margin of error.

Rowan calls a change real only when it is bigger than this everyday variation. For the fairest comparison, test at the same time of day and prepare in the same way.

## What to do next

Read the GP's comment first. It says whether anything needs following up, and how soon.

> Results within range can't rule out illness. See a GP about symptoms that worry you. Call 111 if it can't wait, or 999 in an emergency.`,
  },
  {
    artwork: 'heart',
    title: 'Cholesterol: which number matters most?',
    summary: 'The total is only the headline. Here is what the rest of the panel tells you.',
    whenHigh: [
      'total_cholesterol',
      'ldl',
      'non_hdl',
      'chol_hdl_ratio',
      'triglycerides',
      'apob',
      'lpa',
    ],
    whenLow: ['hdl', 'apoa1'],
    goals: ['heart'],
    sources: ['NHS-CHOL', 'HEARTUK', 'HEARTUK-LPA', 'NICE-NG238'],
    body: `Every cell you have needs cholesterol. It can't dissolve in blood, so it travels in tiny parcels, and the kind of parcel matters more than the total.

## Start with non-HDL

**Non-HDL** adds up all the cholesterol in parcels that can lodge in an artery wall. The usual guide for a healthy adult is 4 mmol/L or less. Your own doctor may set a lower target.

## The rest of the panel

- **LDL** makes up most of your non-HDL. The guide is 3 mmol/L or less.
- **HDL** carries spare cholesterol back to the liver.
- **Triglycerides** are fat on its way to be used or stored. They rise after a meal.
- **ApoB** counts the harmful parcels themselves.
- **Lipoprotein(a)** is set by your genes and barely responds to habits, so one test is usually enough.

## One part of a bigger picture

Age, blood pressure, smoking and family history all count too. A blood test alone can't work out your risk, but your surgery can. If you change how you eat, allow about three months before testing again.

> A total above 7.5 mmol/L can run in families. Speak to a GP, and mention any close relative who had heart trouble before 60. Never change a prescribed medicine because of a home test.`,
  },
  {
    artwork: 'calendar',
    title: 'HbA1c: three months in one number',
    summary: 'How red blood cells keep a record of your blood sugar, and what the bands mean.',
    whenHigh: ['hba1c'],
    goals: ['blood_sugar', 'weight'],
    sources: ['NICE-PH38', 'WHO-HBA1C'],
    body: `Sugar in your blood slowly sticks to your red cells and stays for as long as they live. HbA1c measures how much has stuck. That gives an average for the last two to three months, so last night's pudding makes no difference.

## The three bands

- **41 mmol/mol or less** is the usual range.
- **42 to 47** means a raised risk of type 2 diabetes. It can come down, and your surgery can tell you about a free NHS prevention programme.
- **48 or more** is in the diabetes range. A GP needs to confirm it before anything is diagnosed.

## When it can mislead

Anything that changes the life of a red cell changes the reading. Tell your GP if you are pregnant, have recently lost or been given blood, or have low iron, kidney disease or an inherited condition such as sickle cell trait.

## When to look again

Your red cells take about three months to be replaced, so an earlier test shows only part of any change. If you are in the middle band, test at least once a year.

> HbA1c can miss a sudden rise in blood sugar. Get help the same day, from your GP or 111, if you are very thirsty, being sick or getting thinner without trying.`,
  },
  {
    artwork: 'liver',
    title: "What liver tests can and can't tell you",
    summary: 'ALT, GGT and the others, and why the pattern says more than any one of them.',
    whenHigh: ['alt', 'ggt', 'alp', 'bilirubin', ...PROTEINS],
    whenLow: ['alp', ...PROTEINS],
    goals: ['liver'],
    sources: ['BSG-LIVER', 'NICE-NG49'],
    body: `Your liver stores fuel, builds proteins and clears waste. It rarely complains when it is under strain, so a blood test is often the first hint.

## What each marker shows

- **ALT** leaks out of liver cells when they are irritated. Muscle has some too, so hard exercise can lift it for up to a week.
- **GGT** can rise with alcohol, fat in the liver and some medicines.
- **ALP** comes from both bile ducts and bone. GGT helps a doctor tell which.
- **Bilirubin** is left over from old red cells. A small rise by itself is often a harmless inherited trait.
- **Albumin** and **globulin** are proteins. They also shift with illness and hydration.

## If something is raised

A small rise is common, and the cause can often be put right. Its size is a poor guide to how much it matters, so it is worth a GP's look. Take a list of everything you use, including herbal and gym products.

## If nothing is

These markers can stay within range while a liver is being scarred. They never show that heavy drinking is safe. If you drink a lot, talk to a GP before making changes, as stopping suddenly can be dangerous.

> Get help the same day for yellow skin or eyes. Call 999 if you vomit blood or become confused.`,
  },
  {
    artwork: 'butterfly',
    title: 'Your thyroid, and why TSH runs backwards',
    summary: 'A high TSH points to a slow thyroid. It makes sense once you know who is talking.',
    whenHigh: [...THYROID, 'tpo_ab', 'tg_ab'],
    whenLow: THYROID,
    goals: ['hormones', 'energy', 'weight'],
    sources: ['NICE-NG145'],
    body: `The thyroid is a butterfly-shaped gland in your neck. Its hormones, T4 and T3, set the pace for your heart, gut, temperature and mood.

## A message from the brain

**TSH** isn't made by the thyroid. It is the signal that a gland under your brain sends to ask for more hormone. When the thyroid falls behind, the signal gets louder.

- **High TSH with low free T4** can mean an underactive thyroid. People often feel tired, cold or low.
- **Low TSH with high free T4 or T3** can mean an overactive one. People may feel hot, shaky or on edge.
- **TSH a little out by itself** often settles. It is usually repeated after three months.

## Antibodies

Raised thyroid antibodies make trouble more likely in future, though many people who have them stay well. They don't need measuring twice. TSH is the one to follow.

## What can distort a test

Biotin, found in many hair and nail products, can give false readings. So can a recent illness. Pregnancy has ranges of its own. Mention any of these to whoever reads your result, and leave the dose of any medicine to your prescriber.

> Get help the same day if you have a racing or uneven heartbeat, or a fever with overactive results.`,
  },
  {
    artwork: 'alarm-clock',
    title: 'Testosterone: why timing is everything',
    summary: "The hour, your breakfast and last night's sleep can all move the result.",
    whenHigh: TESTOSTERONE,
    whenLow: TESTOSTERONE,
    goals: ['hormones'],
    sources: ['BSSM', 'LAB-GLOS'],
    body: `Everyone makes testosterone. It helps to look after muscle, bone, mood and sex drive. It is also one of the easiest markers to catch at a bad moment.

## Give it a fair test

1. Take your sample between 7 and 11 in the morning, when the level is near its peak.
2. Do it before breakfast, if it is safe for you to fast. Food can lower the reading.
3. Wait until you are well and have slept normally.
4. If you handle a hormone gel, choose a clinic sample. A trace on a fingertip can give a very high result.

## Total and free

Much of your testosterone is held by a protein called **SHBG**, and only a little is free to act. When SHBG is unusually high or low, the total can mislead. Free testosterone and the free androgen index allow for this.

## What happens next

In men, one low result is never enough to go on. A GP will ask about symptoms and want a second morning sample, from a vein.

In women, a raised level is worth discussing with a GP, especially with irregular periods, acne or new hair growth.

> Products sold as boosters are unproven, and some hold hidden drugs. Taking hormones without a prescription can harm your fertility and your heart.`,
  },
  {
    artwork: 'magnet',
    title: 'Ferritin: too little, too much',
    summary: 'Why a result in either direction deserves an explanation before a remedy.',
    whenHigh: IRON,
    whenLow: IRON,
    goals: ['energy', 'fitness'],
    sources: ['BSG-IRON', 'BSH-FERRITIN', 'HAEM-UK'],
    body: `Iron lets your blood carry oxygen. Think of **ferritin** as what you have in the bank, and **transferrin saturation** as what is in your pocket today. The second swings from hour to hour, so the two are read together.

## When ferritin is low

Stores can run down well before anaemia appears, leaving you tired or short of breath. Heavy periods, pregnancy, giving blood and coeliac disease are all common reasons. A GP can check your blood count.

For men of any age, and for women from 50 or after the menopause, a GP should look for slow bleeding in the gut. Treating it yourself can hide the clue and delay the answer.

## When ferritin is high

Most raised results aren't caused by too much iron. Ferritin also climbs with infection, inflammation, alcohol and fat in the liver. For the same reason, being unwell can make low stores look normal.

If ferritin and saturation are both high, ask about **haemochromatosis**. It is an inherited tendency to store too much, and it is very treatable when found early.

> Too little and too much can both feel like tiredness, so don't guess. Get help the same day for black, tarry poo, and call 999 for chest pain or severe breathlessness.`,
  },
  {
    artwork: 'kidneys',
    title: 'Making sense of kidney results',
    summary: 'eGFR is an estimate. Knowing how it is made helps you judge it.',
    whenHigh: ['creatinine', 'urea', 'urate'],
    whenLow: ['egfr', 'creatinine', 'urea', 'urate'],
    goals: ['general'],
    sources: ['NICE-NG203', 'NICE-NG219'],
    body: `Your kidneys filter all of your blood many times a day. A test judges how they are doing by the waste they leave behind.

## Four markers

- **Creatinine** comes from your muscles at a steady rate. It builds up when filtering slows.
- **eGFR** turns creatinine, your age and your sex into an estimate of filtering speed. Higher is better.
- **Urea** comes from breaking down protein, and rises when you are short of fluid.
- **Uric acid** can form the crystals behind gout, though many people with a high level never get it.

## Why the estimate can be off

The sum assumes an average amount of muscle. A muscular build, creatine, hard training or a meaty dinner can all make eGFR look worse than it is. Having little muscle can flatter it. It doesn't apply in pregnancy.

## If eGFR is under 60

One result doesn't mean kidney disease, which is diagnosed over three months or more. If the result is new, a GP will want to repeat it within two weeks, and may check your urine and blood pressure. Ask a pharmacist before using ibuprofen in the meantime.

> Get help the same day if you are passing much less urine than usual, have new swelling with breathlessness, or have a hot, swollen joint.`,
  },
  {
    artwork: 'flame',
    title: "CRP: your body's smoke alarm",
    summary: 'It tells you that there is inflammation somewhere, but not where or why.',
    whenHigh: ['hs_crp'],
    goals: ['heart', 'fitness'],
    sources: ['CRP-BANDS'],
    body: `Within hours of an infection or injury, your liver releases C-reactive protein, or CRP. Like a smoke alarm, it is quick and sensitive, and it sounds the same for burnt toast as for a real fire.

## Reading the number

- **3 mg/L or less** is the usual range.
- **Above 3, up to 10** is a mild rise. A cold, sore gums, a vaccination or a long run can be enough.
- **Above 10** usually reflects an infection, an injury or a flare of a known condition. It says little about your heart.

## Why measure small amounts?

A mild rise that lasts for months is linked with heart and artery disease. Smoking, poor sleep and oestrogen tablets are among the things that can keep it up. One test can't tell a lasting rise from a passing one.

## Getting a useful repeat

Wait until you have been well for at least two weeks, and avoid hard exercise for a couple of days beforehand. If it is still raised with no clear reason, take both results to a GP.

Inflammation also lifts ferritin, so bear that in mind if you tested both.

> If your CRP is raised and you feel ill, don't wait for another test. Speak to your GP or call 111.`,
  },
  {
    artwork: 'sunrise',
    title: 'Vitamin D and the British year',
    summary: 'Your level rises and falls with the sun, so the month you test in matters.',
    whenHigh: ['vitamin_d'],
    whenLow: ['vitamin_d'],
    goals: ['energy', 'general'],
    sources: ['NHS-VITD', 'LAB-EXETER-D', 'NIH-VITD'],
    body: `Vitamin D helps you absorb calcium, which keeps bones and muscles strong. Food supplies only a little. Most is made in your skin when the sun is high.

## A tide, once a year

From October to March, sunlight in the UK is too weak to do the job. Levels tend to peak in September and reach their lowest in late winter. To judge progress, compare a result with one from the same season.

You are more likely to run low if you have dark skin, cover up outdoors or spend most days inside. Sunshine through a window doesn't count, as glass blocks the rays you need.

## What the number means

- **Under 25 nmol/L** is very low. See a GP, who may offer treatment.
- **25 to 49** is less than your bones and muscles would like.
- **50 or more** is enough for most people.
- **Over 125** is more than you need. Go through anything you take with a pharmacist or GP.

The level moves slowly, so leave three to six months between tests.

> More is not better. Too much vitamin D can push up the calcium in your blood. If your level is high and you feel sick, very thirsty or muddled, get help the same day.`,
  },
  {
    artwork: 'milk-and-greens',
    title: 'B12 and folate work as a pair',
    summary: 'Two vitamins with similar symptoms, and a good reason to check both.',
    whenLow: ['active_b12', 'total_b12', 'folate'],
    whenHigh: ['total_b12'],
    goals: ['energy'],
    sources: ['NICE-NG239', 'BSH-FOLATE'],
    body: `You need both B12 and folate to make healthy red blood cells. Running short of either can bring tiredness, a sore tongue or foggy thinking. B12 has a second job, which is protecting your nerves.

## Why B12 runs low

B12 comes from animal foods and fortified ones, so a vegan diet is one cause. Often, though, the trouble is absorbing it. Age, stomach conditions, metformin and acid-reducing medicines can all play a part, and nitrous oxide stops it working. Ask your prescriber before changing any medicine.

There is a wide grey zone between clearly low and clearly fine, where your symptoms matter as much as the number. A high result usually comes from something you take. If you take nothing, mention it to a GP.

## Why folate runs low

Folate is found in green vegetables and pulses. Your stores last only a few months, so the level follows your recent diet quite closely.

## Why the order matters

Treating low folate can mask a lack of B12 while nerve damage carries on. That is why a GP checks B12 first. If you are pregnant or trying for a baby, keep to the vitamins that your midwife or GP advised.

> Get help the same day for new numbness, poor balance or changes to your sight.`,
  },
];
