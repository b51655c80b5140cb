import { usageSchema } from '@/services/diagnostics/schema';

/** The values that a literal or an enum allows. Undefined for any other field. */
export function valuesOf({ def }): string[] | undefined {
  const inner = def.innerType ?? def.element;
  return inner
    ? valuesOf(inner)
    : (def.values ?? (def.entries && Object.values(def.entries)));
}

/** Every usage event that the schema allows. */
export function everyEvent() {
  return usageSchema.def.options.flatMap(({ shape }) =>
    Object.entries(shape).reduce(
      (events, [key, field]) =>
        events.flatMap(event =>
          valuesOf(field).map(value => ({ ...event, [key]: value })),
        ),
      [{}],
    ),
  );
}
