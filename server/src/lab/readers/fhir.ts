import { invalidField } from '../../http/api-error';
import { Contexts, mergeContexts } from './fhir-context';
import { FhirIndex } from './fhir-index';
import { codesOf, readObservations } from './fhir-observation';
import { containerSchema, type Reference, type Resource } from './fhir-resources';
import { type LabMessage, type LabOrder, present } from './message';

/** A report, a panel or an observation: each can say which order and sample it is about. */
type Holder = Resource<'DiagnosticReport' | 'Observation'>;

const MOST_HOLDERS = 12;

class Orders {
  private readonly parents = new Map<Holder, Set<Holder>>();
  private readonly contexts: Contexts;

  constructor(private readonly index: FhirIndex) {
    this.contexts = new Contexts(index);
    for (const report of index.all('DiagnosticReport')) this.adopt(report, report.result);
    for (const panel of index.all('Observation')) this.adopt(panel, panel.hasMember);
  }

  /** An observation answers to its own links and to those of every panel and report above it. */
  orderOf(holder: Holder): LabOrder {
    const holders = this.holdersOf(holder);
    const report = holders.find((each) => each.resourceType === 'DiagnosticReport');
    const issued = report?.issued ?? holder.issued;
    return {
      ...mergeContexts(holders.map((each) => this.contexts.of(each))),
      reportIds: present(report?.identifier.map(({ value }) => value) ?? []),
      codes: codesOf(report?.code),
      status: report?.status ?? null,
      issuedAt: issued ? new Date(issued).toJSON() : null,
      observations: holder.resourceType === 'Observation' ? readObservations(holder) : [],
    };
  }

  private adopt(parent: Holder, references: Reference[]): void {
    for (const reference of references) {
      const child = this.index.find('Observation', parent, reference);
      if (child) this.parents.set(child, (this.parents.get(child) ?? new Set()).add(parent));
      else this.index.damage.add('It refers to an Observation that it does not include.');
    }
  }

  private holdersOf(holder: Holder): Holder[] {
    const holders = new Set([holder]);
    for (const each of holders) {
      for (const parent of this.parents.get(each) ?? []) holders.add(parent);
      if (holders.size - 1 > MOST_HOLDERS) {
        throw invalidField(
          'body',
          `An observation is in more than ${MOST_HOLDERS} panels or reports.`,
        );
      }
    }
    return [...holders].reverse();
  }
}

export function readFhir(body: unknown): LabMessage {
  const index = new FhirIndex(body);
  const emptyReports = index
    .all('DiagnosticReport')
    .filter((report) => !report.result.some((link) => index.find('Observation', report, link)));
  const holders = [...index.all('Observation'), ...emptyReports];
  if (holders.length === 0) {
    throw invalidField('body', 'Send a DiagnosticReport, or a Bundle that holds Observations.');
  }
  const orders = new Orders(index);
  return {
    format: 'fhir',
    messageId: containerSchema.parse(body).id ?? null,
    orders: holders.flatMap((holder) => {
      const order = orders.orderOf(holder);
      const isPanel = holder.resourceType === 'Observation' && order.observations.length === 0;
      return isPanel ? [] : [order];
    }),
    damage: [...index.damage],
    original: JSON.stringify(body),
  };
}
