import { MOTORWAYS, SPELLINGS } from '@tla/city';

/** What the council's name for a stretch says: "STREET desde A [a NEXT STREET] hasta B". */
export interface StretchName {
  street: string;
  /** The street that it turns into, for one that does not keep to the first. */
  nextStreet: string | null;
  from: string | null;
  to: string | null;
}

const respell = (name: string | undefined) =>
  name ? SPELLINGS.reduce((text, [odd, usual]) => text.replace(odd, usual), name) : null;

export function parseStretchName(name: string): StretchName {
  const [route = '', to] = name.replace(/ (por |\()paso inferior.*/, '').split(' hasta ');
  const [head = '', start] = route.split(' desde ');
  const [from, next] = start?.split(' a ') ?? [];
  // Names with no "desde" run the street and its ends together.
  const [street] = start ? head.split(' - ') : head.split(/ - | a | km | de (?=.* a )/);
  const turn = start ? next : head.split(' a ')[1];
  return {
    street: respell(street) ?? name,
    nextStreet: to ? respell(turn) : null,
    from: respell(from),
    to: respell(to ?? next),
  };
}

export const isTunnel = (name: string) => /túnel/i.test(name);
export const isMotorway = (name: string) => MOTORWAYS.test(name);
export const hasUnderpass = (name: string) => /paso inferior/i.test(name);
