import { isDeepStrictEqual } from 'node:util';
import type { z } from 'zod';
import { invalidField } from '../../http/api-error';
import {
  containerSchema,
  type Reference,
  type Resource,
  RESOURCE_SCHEMAS,
  type ResourceType,
} from './fhir-resources';
import { present } from './message';

function parseAt<Output>(path: string[], schema: z.ZodType<Output>, json: unknown): Output {
  const parsed = schema.safeParse(json);
  if (parsed.success) return parsed.data;
  const [issue] = parsed.error.issues;
  const field = [...path, ...(issue?.path ?? [])].join('.') || 'body';
  throw invalidField(field, `This is not FHIR R4 at ${field}. ${issue?.message}`);
}

const isRead = (type: string): type is ResourceType => Object.hasOwn(RESOURCE_SCHEMAS, type);

/** Every resource in a message, bundled or contained, and the way from a reference to its target. */
export class FhirIndex {
  readonly damage = new Set<string>();
  private readonly byAddress = new Map<string, Resource>();
  /** "#id" is an address only within the resource that contains it. */
  private readonly containers = new Map<Resource, string>();
  private readonly localAddresses = new Map<string, string>();

  constructor(json: unknown) {
    this.add(json, []);
  }

  all<Type extends ResourceType>(type: Type): Resource<Type>[] {
    const resources = [...this.containers.keys()];
    return resources.filter((each): each is Resource<Type> => each.resourceType === type);
  }

  find<Type extends ResourceType>(
    type: Type,
    from: Resource,
    to: Reference,
  ): Resource<Type> | null {
    const target = this.byAddress.get(this.addressOf(from, to));
    return target?.resourceType === type ? (target as Resource<Type>) : null;
  }

  /** The same text for every way of referring to one resource. */
  addressOf(from: Resource, { reference }: Reference): string {
    const address = reference?.trim().split('/_history/')[0] ?? '';
    if (address.startsWith('#')) return `${this.containers.get(from)}${address}`;
    return this.localAddresses.get(address) ?? address;
  }

  private add(json: unknown, path: string[], fullUrl?: string | null, container?: string): void {
    const { resourceType, id, contained, entry } = parseAt(path, containerSchema, json);
    const place = path.join('.');
    const ownAddress = id ? `${resourceType}/${id.trim()}` : (fullUrl ?? place);
    const address = container === undefined ? ownAddress : `${container}#${id?.trim() ?? place}`;
    for (const url of present([fullUrl])) this.nameAddress(url, address);

    if (isRead(resourceType)) {
      const resource = parseAt<Resource>(path, RESOURCE_SCHEMAS[resourceType], json);
      this.keep(resource, address || resourceType, container ?? place);
    }
    contained.forEach((inner, index) =>
      this.add(inner, [...path, `contained.${index}`], null, container ?? place),
    );
    entry.forEach(({ resource, fullUrl: url }, index) => {
      if (resource) this.add(resource, [...path, `entry.${index}.resource`], url);
    });
  }

  private nameAddress(url: string, address: string): void {
    if ((this.localAddresses.get(url) ?? address) !== address) {
      this.damage.add('Two different resources have the same fullUrl.');
    }
    this.localAddresses.set(url, address);
  }

  private keep(resource: Resource, address: string, container: string): void {
    const namesake = this.byAddress.get(address);
    if (isDeepStrictEqual(namesake, resource)) return;
    if (namesake) this.damage.add(`Two different ${resource.resourceType}s have the same ID.`);
    if (resource.modifierExtension.length > 0) {
      this.damage.add('A modifierExtension changes its meaning in a way that Rowan does not know.');
    }
    this.byAddress.set(address, resource);
    this.containers.set(resource, container);
  }
}
