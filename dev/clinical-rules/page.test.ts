import { expect, test } from 'vitest';
import { clinicalRulesPage } from './page';

test("the clinician's page says what the rules do today", async () => {
  await expect(clinicalRulesPage).toMatchFileSnapshot('../../docs/clinical-rules.md');
});
