import type { StarterItem } from './starter-item';

/** Each lists every plan action that it urges, so that a block on any of them hides it. */
export const HABIT_ARTICLES: StarterItem[] = [
  {
    artwork: 'footpath',
    title: 'What a daily walk does for your blood',
    summary: 'Twenty-five brisk minutes can reach your blood sugar, blood fats and liver.',
    whenHigh: ['hba1c', 'triglycerides', 'alt', 'ggt'],
    whenLow: ['hdl'],
    goals: ['fitness', 'heart', 'blood_sugar', 'weight', 'liver'],
    actions: ['walk'],
    sources: ['CMO-ACTIVITY', 'NICE-PH38'],
    body: `Working muscles draw sugar and fat out of your blood, and they stay better at it for a day or so afterwards. That is why a little on most days does so much.

The UK guide is 150 minutes of moderate activity a week. A 25-minute walk gets you there with a day to spare.

## How fast is brisk?

You should feel warmer and breathe harder. If you can talk but couldn't sing, the pace is right. Wheeling, swimming and cycling count just the same.

## A month to build up

1. **Week one:** ten minutes a day, at any pace.
2. **Week two:** fifteen minutes, with the middle five brisk.
3. **Week three:** twenty minutes, mostly brisk.
4. **Week four:** twenty-five minutes, in one go or two.

Tie it to something you already do, such as the journey to work. Just after a meal is a good moment, since it softens the rise in blood sugar.

Blood markers take around three months to respond. Your sleep and mood may get there sooner.

> Check with a GP first if you have a heart condition or feel unwell. Stop and call 999 if you get chest pain that doesn't ease with rest.`,
  },
  {
    artwork: 'moon',
    title: 'Better sleep starts in the morning',
    summary: 'A steady body clock helps your energy, appetite and hormones.',
    whenLow: ['testosterone', 'free_testosterone'],
    goals: ['energy', 'hormones', 'general'],
    actions: ['sleep'],
    sources: ['NHS-SLEEP'],
    body: `Most adults do best on seven to nine hours. A run of short nights can leave you hungrier, less able to handle sugar and, in men, lower in testosterone. You can't force sleep, but you can set the clock that brings it.

## In the morning

- Get up at about the same time every day, weekends included.
- Open the curtains straight away. Early light is the strongest signal your body clock gets.

## In the afternoon

- Make lunchtime your last caffeine. Half of it is still in you five hours later.
- If you nap, keep it to twenty minutes.

## In the evening

- Turn down the lights and put screens away an hour before bed.
- Write tomorrow's worries on paper, so that you needn't hold on to them.
- Keep the bedroom cool, dark and quiet.

If you are still wide awake after twenty minutes or so, get up and do something dull until you feel sleepy. Give a new routine two weeks before you judge it.

> See a GP if poor sleep has gone on for months, or if you snore loudly, gasp at night or nod off in the day. Never drive when you are sleepy.`,
  },
  {
    artwork: 'winter',
    title: 'A winter vitamin D routine',
    summary: 'What the NHS suggests from October to March, and how to read the label.',
    whenLow: ['vitamin_d'],
    goals: ['energy'],
    actions: ['vitd_supp', 'vitd_food'],
    sources: ['NHS-VITD'],
    body: `In autumn and winter, the NHS suggests that adults consider **10 micrograms** of vitamin D a day. If you have dark skin or get little sun, that goes for the whole year.

## At the shelf

- Labels use two units. 10 micrograms is the same as 400 IU.
- A shop's own brand works as well as a costly one.
- Vitamin D3 is usually made from sheep's wool. Vegan versions come from lichen.
- Check anything else you take, so that you don't double up. In pregnancy, avoid cod liver oil and anything else with vitamin A.

## Making it stick

Keep it beside something you use daily, out of children's reach, and have it with a meal. If you miss a day, just carry on.

Oily fish, eggs and fortified cereals add a little more, though it is hard to get enough from food alone.

## When to ask first

If you already have vitamin D on prescription, keep to that and add nothing. Ask a GP or pharmacist if you have kidney trouble, high calcium or sarcoidosis.

> This amount keeps a level topped up. It is not a treatment, so see a GP about a result under 25 nmol/L.`,
  },
  {
    artwork: 'tall-glass',
    title: 'Drinking less without missing out',
    summary: 'Count a normal week, then make a few changes you will hardly notice.',
    whenHigh: ['ggt', 'alt', 'triglycerides', 'urate'],
    goals: ['liver'],
    actions: ['drink_diary', 'drink_free', 'units_14'],
    sources: ['NHS-ALCOHOL', 'NICE-CG115', 'BSG-LIVER'],
    body: `> If you drink heavily, or feel shaky, sweaty or anxious without alcohol, don't stop suddenly. It can be dangerous. Plan it with a GP or an alcohol service.

The UK's low-risk guide is no more than 14 units a week, spread over three days or more. In pregnancy, the advice is none at all.

## Count first

Note each drink for one ordinary week. Units add up faster than most of us expect:

- A pint of 5% beer is nearly **3 units**.
- A large glass of 13% wine is just over **3 units**.
- A single pub measure of spirits is **1 unit**. One poured at home is often two.

## Then choose two changes

- Pick three alcohol-free days, and put them in your diary.
- Order the smaller size or the weaker option.
- Make the first drink of the evening a soft one, while you are thirstiest.
- Keep the ritual. Tonic, ice and lime in a good glass still marks the end of the day.

## What you might see

Where alcohol is the cause, triglycerides can fall in two to four weeks, and GGT in four to eight. A raised liver result still needs a GP's look, since there are other causes.`,
  },
  {
    artwork: 'portions',
    title: 'Losing weight, one plate at a time',
    summary: 'A way to eat a little less that needs no counting and bans nothing.',
    whenHigh: ['hba1c', 'alt', 'triglycerides'],
    goals: ['weight'],
    actions: ['portions', 'weigh_in', 'wholegrain', 'no_sugary_drinks'],
    sources: ['NICE-NG246', 'NHS-EATWELL'],
    body: `If you are carrying extra weight, losing even a twentieth of it can help your blood sugar, blood fats and liver. For someone of 90 kg, that is 4.5 kg, or about ten pounds.

## Build the plate in this order

1. **Half** vegetables or salad. Frozen and tinned both count.
2. **A quarter** protein, such as fish, eggs, chicken or tofu.
3. **A quarter** starchy food, wholegrain where you can.

The plate looks as full as ever, and holds a good deal less energy.

## Make it the easy choice

- Serve up in the kitchen, and box the leftovers before you sit down.
- Wait ten minutes before seconds. Fullness arrives late.
- Measure oil with a spoon.
- Swap sugary drinks for ones without.

## Watch the month, not the day

Weigh yourself once a week, at the same time of day. Water alone can move the scales by a kilo, so look at the trend. Around half a kilo a week is good going, and slower still counts.

> Skip this advice if you have, or have had, an eating disorder, and talk to a GP instead. Ask first if you take medicine for diabetes. Always see a GP about weight that you lose without trying.`,
  },
  {
    artwork: 'kettlebell',
    title: 'Get stronger in twenty minutes',
    summary: 'Five moves, twice a week, with a chair and a bag of shopping.',
    whenLow: ['hdl', 'apoa1', 'testosterone', 'free_testosterone'],
    goals: ['fitness', 'hormones', 'blood_sugar'],
    actions: ['strength'],
    sources: ['CMO-ACTIVITY'],
    body: `Muscle soaks up blood sugar, protects your bones and keeps you steady as you age. The UK guide is to work the main muscles on two days a week. You don't need a gym.

## The circuit

March on the spot for three minutes. Then do each move 8 to 12 times, rest, and go round again.

1. **Sit to stand.** Rise from a firm chair without using your hands, and lower yourself slowly.
2. **Wall press.** With your hands on a wall and your body straight, bend your elbows and push away.
3. **Bag row.** Lean one hand on the chair and draw a loaded bag up to your ribs. Swap sides.
4. **Bridge.** Lie on your back with your knees bent, and lift your hips.
5. **Heel raise.** Hold the chair and rise on to your toes.

Breathe out with the effort. When twelve feels easy, add weight or slow down. Leave a day between sessions.

## Before a blood test

Hard exercise can lift ALT, creatinine and CRP for several days, so take it easy beforehand.

> A dull ache next day is normal. Sharp pain or dizziness means stop. Ask a GP first if you have a heart condition or high blood pressure.`,
  },
];
