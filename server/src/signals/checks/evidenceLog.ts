import { toInstant } from '../../input/reading.ts';
import { MAX_GROUPS } from '../../limits.ts';
import { nameOfGroup, type GroupId } from '../decode/message.ts';
import type { Evidence, FindingKind } from './findings.ts';

interface Sighting {
  group?: GroupId;
  detail?: string;
  /** The detail of the largest is kept. */
  size?: number;
}

interface Entry {
  messages: number;
  firstAt: number;
  lastAt: number;
  groups: Set<string>;
  largest: Sighting;
}

/** What one crossing's messages have done wrong, summed by kind so that memory stays flat. */
export class EvidenceLog {
  private readonly entries = new Map<FindingKind, Entry>();

  /** Sightings at one moment count as one message. */
  note(kind: FindingKind, at: number, sighting: Sighting = {}) {
    const entry = this.entries.get(kind) ?? {
      messages: 1,
      firstAt: at,
      lastAt: at,
      groups: new Set<string>(),
      largest: sighting,
    };
    this.entries.set(kind, entry);
    if (at !== entry.lastAt) entry.messages += 1;
    entry.lastAt = at;
    if (sighting.group && entry.groups.size < MAX_GROUPS)
      entry.groups.add(nameOfGroup(sighting.group));
    if ((sighting.size ?? 0) >= (entry.largest.size ?? 0)) entry.largest = sighting;
  }

  retract(kind: FindingKind) {
    this.entries.delete(kind);
  }

  /** The kinds that were last seen at `since` or later. */
  evidence(since: number): Evidence[] {
    return [...this.entries]
      .filter(([, { lastAt }]) => lastAt >= since)
      .map(([kind, { messages, firstAt, lastAt, groups, largest }]) => ({
        kind,
        groups: [...groups],
        detail: largest.detail,
        seen: { messages, firstAt: toInstant(firstAt), lastAt: toInstant(lastAt) },
      }));
  }
}
