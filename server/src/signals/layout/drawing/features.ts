import { distanceM, movementSchema, placeOf, reservedApproachSchema } from '@tla/core';
import { z } from 'zod';
import { positionSchema, propertiesSchema, speedLimitSchema } from '../../../input/geoJson.ts';
import { figure } from '../../../input/reading.ts';
import { crossingIdSchema, crossingNameSchema, groupIdSchema } from '../../decode/names.ts';

/** The features of a crossings file, as QGIS saves them and as people fill them in. */

const SHORTEST_LINE_M = 1;

const placeSchema = positionSchema.transform(placeOf);
const pathSchema = z.array(placeSchema).min(2, 'a line needs two points');

const lineSchema = z
  .discriminatedUnion(
    'type',
    [
      z.object({ type: z.literal('LineString'), coordinates: pathSchema }),
      z.object({
        type: z.literal('MultiLineString'),
        coordinates: z.array(pathSchema).length(1, 'expected a line of one part'),
      }),
    ],
    'expected a LineString',
  )
  .transform(({ coordinates }) => coordinates.flat());

const listOf = <Item>(item: z.ZodType<Item>) =>
  z.preprocess((list) => String(list).match(/[^\s;,]+/g) ?? [], z.array(item)).default([]);

const inAnyCase = <Word extends string>(words: readonly Word[]) =>
  z.preprocess(
    (given) => words.find((word) => word.toLowerCase() === String(given).toLowerCase()),
    z.enum(words, `expected some of ${words.join(', ')}`),
  );

const flagSchema = z.preprocess(
  (flag) => String(flag).trim(),
  z.stringbool({
    truthy: ['true', 't', '1', 'yes', 'sí', 'si', 'verdadero'],
    falsy: ['false', 'f', '0', 'no', 'falso'],
    error: 'expected true or false',
  }),
);

/** All that a feature needs if it only switches a crossing off. */
export const crossingFeatureSchema = z.object({
  properties: propertiesSchema({
    crossing: crossingIdSchema,
    name: z.coerce.string().pipe(crossingNameSchema).optional(),
    off: flagSchema.default(false),
  }),
  geometry: z
    .union([
      lineSchema.transform((path) => path.at(-1)),
      z.object({ coordinates: placeSchema }).transform(({ coordinates }) => coordinates),
    ])
    .catch(undefined),
});

export const approachFeatureSchema = z.object({
  properties: propertiesSchema({
    group: groupIdSchema,
    maxspeed: speedLimitSchema.optional(),
    movements: listOf(inAnyCase(movementSchema.options)),
    vehicles: listOf(inAnyCase(reservedApproachSchema.shape.vehicles.element.options)),
    revocable: listOf(figure(z.int())),
  }),
  geometry: lineSchema.refine(
    (path) => distanceM(path[0]!, path.at(-1)!) >= SHORTEST_LINE_M,
    'the line has no length',
  ),
});

export type ApproachFeature = z.infer<typeof approachFeatureSchema>;
