import { RULES_VERSION } from '@rowan/server/clinical/advice/rulebook';
import { SOURCES } from '@rowan/server/clinical/sources';
import {
  actionSection,
  blockSection,
  goalSection,
  insightSection,
  ruleSection,
  timeFrameSection,
} from './advice-sections';
import { paragraphs, table } from './markdown';
import { markerSection, preparationSection } from './marker-sections';

const introduction = `# Clinical rules, version ${RULES_VERSION}

**A language model compiled these rules, and no clinician has reviewed them.** They are not a certified medical device. Before a real customer sees a result, a clinician must approve this page, the partner lab must supply its own ranges, and someone must open every source's address.

This page is generated from the tables in \`server/src/clinical/\` and \`core/src/markers/\`, and a test fails when it is out of date. After changing a table, raise \`RULES_VERSION\` and run \`npx vitest run dev/clinical-rules -u\`.

**Checked** means that a figure was seen in the named source or in a summary of it, not that it is current or right for the partner lab. **Unchecked** means that it was recalled, chosen for the product or only partly seen.

## How a result is read

1. Each value is converted to Rowan's unit and rounded half up. An unknown unit or an impossible value is held for staff.
2. Calculated markers are worked out from the rounded values, never from a bound such as <0.01.
3. Each value is flagged. A value on a limit is normal.
4. Every rule whose condition holds gives its advice and proposes its actions.
5. Blocks remove actions, from advice and plans alike.
6. A GP reviews the result, and only then does the customer see it.

| Term | Meaning |
| --- | --- |
| bound | A value sent with < or >. It counts as one reporting step beyond its number, so >20 is 20.1. |
| loose bound | A bound that spans a range limit, such as CRP <5. The GP decides its flag, and it meets a comparison only if every value that it allows would. |
| unknown | Not ordered, not reported, or a loose bound. Any other test of a marker with no value is false. |
| male, female | Sex at birth. |
| age, month, hour | At collection, by a London clock. Months run from 1 to 12, and hours from 0 to 23. |
| pregnant, fasted | True only when the customer said yes. |

## Limits on wording

Tests check random results for phrases that would break these limits. They cannot replace reading the wording below.

- Supplements, weight loss and alcohol targets appear only as actions, where a block can remove them.
- Nothing tells anyone to start, stop or change a prescribed medicine.
- Nothing makes a diagnosis or gives heart risk as a percentage.
- Nothing suggests hormones, boosters, iodine, kelp, vitamin A, eating liver or a treatment dose of a vitamin.
- There is no all-clear while a marker is unreported, and a normal result never makes drinking safe.
- Doses spell out micrograms.`;

const sourceSection = paragraphs(
  '## Sources',
  '“Seen” is how much of a source was read when the figures were compiled. A source with a fault is never shown to a customer.',
  table(
    ['Id', 'Source', 'Seen', 'Fault'],
    Object.entries(SOURCES).map(([id, { title, url, seen, fault }]) => [
      id,
      `[${title}](${url})`,
      seen,
      fault,
    ]),
  ),
  '## Credit',
  'This material contains content from [LOINC](https://loinc.org), copyright Regenstrief Institute, Inc., under the [LOINC licence](https://loinc.org/license). SNOMED CT codes are copyright SNOMED International, and using the UK edition needs a licence. Some ranges and variation figures are adapted from data sets by LifeFrom and Julian Caraulani (LF-RANGES and LF-BV), under [CC BY 4.0](https://creativecommons.org/licenses/by/4.0/).',
);

export const clinicalRulesPage = `${paragraphs(introduction, timeFrameSection, ruleSection, actionSection, blockSection, goalSection, insightSection, preparationSection, markerSection, sourceSection)}\n`;
