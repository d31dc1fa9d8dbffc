import { instantSchema } from '@tla/core';
import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';
import { v7 as timeOrderedUuid } from 'uuid';
import { z } from 'zod';
import { create } from 'zustand';
import { deleteRecord, putRecord, readRecords } from '@/lib/storage/records';

export const MAX_LABEL_LENGTH = 40;

/** In characters as a person counts them: an accented letter or a flag is one. */
export const labelLength = (label: string) => countGraphemes(label.trim());

const VISIBLE = /[^\s\p{Cc}\p{Default_Ignorable_Code_Point}]/u;

const labelSchema = z
  .string()
  .trim()
  .regex(VISIBLE, 'empty')
  .refine((label) => labelLength(label) <= MAX_LABEL_LENGTH, 'tooLong');

const savedPlaceSchema = z.object({
  id: z.uuid(),
  refType: z.enum(['carPark', 'travelPoint']),
  refId: z.string().min(1),
  label: labelSchema,
  createdAt: instantSchema,
});

export type SavedPlace = z.infer<typeof savedPlaceSchema>;
export type PlaceRef = Pick<SavedPlace, 'refType' | 'refId'>;
export type LabelProblem = 'empty' | 'tooLong';

/** Oldest first. */
export const useSavedPlaces = create(() => ({ places: [] as SavedPlace[] }));

export const findPlace = (places: SavedPlace[], { refType, refId }: PlaceRef) =>
  places.find((place) => place.refType === refType && place.refId === refId);

/** A feed's name may be longer than a label. */
export function labelFrom(name: string) {
  const characters = [...splitGraphemes(name.trim())];
  return characters.length <= MAX_LABEL_LENGTH
    ? characters.join('')
    : `${characters.slice(0, MAX_LABEL_LENGTH - 1).join('')}…`;
}

/** A place that is saved already is left as it is. */
export function savePlace(ref: PlaceRef, name: string) {
  const { places } = useSavedPlaces.getState();
  if (findPlace(places, ref)) return;
  const place: SavedPlace = {
    id: timeOrderedUuid(),
    ...ref,
    label: labelFrom(VISIBLE.test(name) ? name : ref.refId),
    createdAt: new Date().toISOString(),
  };
  useSavedPlaces.setState({ places: [...places, place] });
  putRecord('place', place.id, place);
}

export function renamePlace(place: SavedPlace, typed: string): LabelProblem | null {
  const label = labelSchema.safeParse(typed);
  if (!label.success) return label.error.issues[0]?.message as LabelProblem;
  const renamed = { ...place, label: label.data };
  useSavedPlaces.setState(({ places }) => ({
    places: places.map((other) => (other.id === place.id ? renamed : other)),
  }));
  putRecord('place', place.id, renamed);
  return null;
}

export function deletePlace(id: string) {
  useSavedPlaces.setState(({ places }) => ({ places: places.filter((place) => place.id !== id) }));
  deleteRecord('place', id);
}

export async function loadSavedPlaces() {
  const stored = await readRecords('place', savedPlaceSchema);
  useSavedPlaces.setState(({ places }) => ({ places: [...stored, ...places] }));
}
