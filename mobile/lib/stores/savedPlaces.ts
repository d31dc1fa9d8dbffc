import { instantSchema, type Place } from '@tla/core';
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
  /** Absent until a feed has given them, as for a place saved by an earlier release. */
  lat: z.number().optional(),
  lon: z.number().optional(),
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
export function savePlace(ref: PlaceRef & Partial<Place>, name: string) {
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

function changePlace(id: string, change: Partial<SavedPlace>) {
  const places = useSavedPlaces
    .getState()
    .places.map((place) => (place.id === id ? { ...place, ...change } : place));
  const changed = places.find((place) => place.id === id);
  useSavedPlaces.setState({ places });
  if (changed) putRecord('place', id, changed);
}

/** Stores where a feed says that its saved places are, so that they can be found without it. */
export function locatePlaces(
  refType: PlaceRef['refType'],
  listed: ({ id: string } & Partial<Place>)[],
) {
  for (const { id: refId, lat, lon } of listed) {
    const saved = findPlace(useSavedPlaces.getState().places, { refType, refId });
    if (!saved || lat === undefined || lon === undefined) continue;
    if (saved.lat !== lat || saved.lon !== lon) changePlace(saved.id, { lat, lon });
  }
}

export function renamePlace(place: SavedPlace, typed: string): LabelProblem | null {
  const label = labelSchema.safeParse(typed);
  if (!label.success) return label.error.issues[0]?.message as LabelProblem;
  changePlace(place.id, { label: label.data });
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
