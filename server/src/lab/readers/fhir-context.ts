import { invalidField } from '../../http/api-error';
import type { FhirIndex } from './fhir-index';
import { wordsOf } from './fhir-observation';
import type { Reference, Resource } from './fhir-resources';
import { joinNotes, type LabOrder, present } from './message';

type Context = Pick<LabOrder, 'ids' | 'patients' | 'isSampleRejected' | 'note'>;

const MOST_IDS = 100;
const NO_CONTEXT: Context = { ids: [], patients: [], isSampleRejected: false, note: '' };

function notesOf(resource: Resource): (string | null | undefined)[] {
  if (resource.resourceType === 'ServiceRequest') return [];
  if (resource.resourceType === 'DiagnosticReport') return [resource.conclusion];
  const notes = resource.note.map(({ text }) => text);
  if (resource.resourceType === 'Observation') return resource.hasMember.length > 0 ? notes : [];
  return [...resource.condition.map((each) => `Sample condition: ${wordsOf(each)}.`), ...notes];
}

export function mergeContexts(contexts: Context[]): Context {
  const ids = present(contexts.flatMap((each) => each.ids));
  const patients = present(contexts.flatMap((each) => each.patients));
  if (ids.length + patients.length > MOST_IDS) {
    throw invalidField('body', `An observation is linked to more than ${MOST_IDS} identifiers.`);
  }
  return {
    ids,
    patients,
    isSampleRejected: contexts.some((each) => each.isSampleRejected),
    note: joinNotes(contexts.map((each) => each.note)),
  };
}

function idsOf(resource: Resource): (string | null | undefined)[] {
  const ids = resource.identifier.map(({ value }) => value);
  if (resource.resourceType === 'ServiceRequest') return [resource.requisition?.value, ...ids];
  if (resource.resourceType === 'Specimen') return [resource.accessionIdentifier?.value, ...ids];
  return [];
}

/** What a resource, with the requests and samples that it links to, says about whose it is. */
export class Contexts {
  private readonly known = new Map<Resource, Context>();

  constructor(private readonly index: FhirIndex) {}

  of(resource: Resource): Context {
    const context =
      this.known.get(resource) ?? mergeContexts([...this.linked(resource), this.own(resource)]);
    this.known.set(resource, context);
    return context;
  }

  private linked(from: Resource): Context[] {
    if (from.resourceType === 'ServiceRequest') return [];
    if (from.resourceType === 'Specimen') return this.follow('ServiceRequest', from, from.request);
    return [
      ...this.follow('ServiceRequest', from, from.basedOn),
      ...this.follow('Specimen', from, from.specimen),
    ];
  }

  /** A target that the message leaves out is known by its identifier, or by the ID in its address. */
  private follow(
    type: 'ServiceRequest' | 'Specimen',
    from: Resource,
    links: Reference[],
  ): Context[] {
    return links.flatMap((link) => {
      const target = this.index.find(type, from, link);
      const addressId = target ? null : link.reference?.split(`${type}/`)[1];
      const named = { ...NO_CONTEXT, ids: present([link.identifier?.value, addressId]) };
      return target ? [this.of(target), named] : [named];
    });
  }

  private own(resource: Resource): Context {
    const { subject, status, resourceType } = resource;
    const patient =
      subject && (this.index.addressOf(resource, subject) || subject.identifier?.value);
    return {
      ids: present(idsOf(resource)),
      patients: present([patient?.slice(0, 200)]),
      isSampleRejected: resourceType === 'Specimen' && status === 'unsatisfactory',
      note: joinNotes(notesOf(resource)),
    };
  }
}
