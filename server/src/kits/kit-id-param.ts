import { Param } from '@nestjs/common';
import { kitIdSchema } from '@rowan/core/kits/kit-id';
import { notFound } from '../http/api-error';

/** A kit's ID in the path, however it was typed. A mistyped one names no kit, so it is a 404. */
export function KitIdParam(): ParameterDecorator {
  return Param('id', {
    transform(typed: string): string {
      const { data: id } = kitIdSchema.safeParse(typed);
      if (!id) throw notFound('kit');
      return id;
    },
  });
}
