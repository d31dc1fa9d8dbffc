/** A fault costs drivers their guidance. A remark is an oddity that the server handles. */
export type Severity = 'fault' | 'remark';

const wording = (severity: Severity) => (problem: string, remedy?: string) => ({
  severity,
  problem,
  remedy,
});
const fault = wording('fault');
const remark = wording('remark');

/** All that `/status` and `check` can say of a crossing, worst first. */
const KINDS = {
  conflictingGreens: fault(
    'Conflicting greens: roads that cross both have a protected green straight on. Both show as unknown.',
    "Check each approach's group and movements against the controller's plan.",
  ),
  groupSentTwice: fault(
    'One message sends a group twice, with two colours. It shows as unknown.',
    'Give each signal group a number of its own.',
  ),
  sharedId: fault(
    'MAPs of two places have this same id. Every light shows as unknown.',
    'Give each crossing its own id or region, then send a new revision of this MAP or restart the server.',
  ),
  revisionMismatch: fault(
    "The SPaT's states belong to another revision of the MAP. They show as unknown.",
    'Send the MAP that the controller runs, with the same revision in both messages.',
  ),
  frozenGreen: fault(
    'A green is frozen: it is still sent 10 s after its own latest end. It shows as unknown.',
    'Check the link between the controller and the unit that writes its SPaT.',
  ),
  drawnBackwards: fault(
    'Lanes seem drawn backwards: they lead away from the crossing. Their lights show as unknown.',
    "A MAP's lane starts at the stop line, and a line in the crossings file ends there. Reverse them.",
  ),
  noLayout: fault(
    'There are SPaT or plain messages but no MAP, so no driver sees these lights.',
    'Subscribe to the topic of its MAP, or draw the crossing in CROSSINGS_FILE.',
  ),
  noApproaches: fault(
    'The MAP has no vehicle lane with both a length and a signal group.',
    'Correct the MAP, or draw the crossing in CROSSINGS_FILE.',
  ),
  noSpat: fault(
    'No SPaT or plain signal message has come for this crossing.',
    'Check MQTT_TOPICS, and that its messages have the same id and region as its layout.',
  ),
  clockError: fault(
    'A clock error or a long delay makes messages unusable.',
    'Run NTP on the controller and the server, and send times in UTC.',
  ),
  unreadableMessage: fault('Messages cannot be read.', 'Correct that field at the sender.'),
  silent: fault(
    'The crossing has gone silent. Every light shows as unknown.',
    'Check the controller, its clock and its link to the broker.',
  ),
  groupsNeverSent: fault(
    'Groups that have a lane are never sent, so their drivers see no light.',
    "Check the layout's group numbers against the controller's.",
  ),
  unreadableState: fault(
    'A state or colour is none of the known ones. It shows as unknown.',
    'Correct its spelling at the sender.',
  ),
  noEventInForce: fault(
    "A group's events do not say which one is in force. It shows as unknown.",
    'List the present state first, with start and end times that do not overlap.',
  ),
  lateGreen: fault(
    'Greens arrive so late that their latest end has passed. They show as unknown.',
    'Bring the delay under 2 s.',
  ),
  delay: fault(
    'Messages keep arriving over 2 s late, so countdowns are hidden.',
    'Run NTP on the controller. If its clock is right, find the delay on the way to the broker.',
  ),
  gaps: fault(
    'The feed has gaps of 10 s or more, in which every light shows as unknown.',
    'Check the link to the broker, and send at least every 2 s even when nothing changes.',
  ),

  switchedOff: remark(
    'It is switched off in the crossings file.',
    'Clear `off` to cover it again.',
  ),
  groupsWithoutLane: remark(
    'Groups are sent that have no lane.',
    'If any of them is for vehicles, add its approach.',
  ),
  controllerDown: remark(
    'The controller reports standby, failure or no valid data. Its lights then show as unknown.',
    'Check that this is planned.',
  ),
  controllerDisturbed: remark(
    'The controller reports manual control, stop time, pre-emption or priority. Countdowns are then hidden.',
    'Check that this is planned.',
  ),
  pauses: remark(
    'Messages come over 3 s apart, which greys the countdown.',
    'Send at least every 2 s.',
  ),
  noTime: remark(
    'Messages have no time of their own, so a delay cannot be seen.',
    'Send `moy` and `timeStamp`.',
  ),
  clockAhead: remark(
    "The controller's clock runs ahead, which is allowed for up to 3 s.",
    'Run NTP on the controller.',
  ),
  eventsOutOfOrder: remark('Events are out of time order, so they are read by their start times.'),
  revisionCounts: remark(
    "The SPaT's revision counts messages, so a MAP that is out of date cannot be noticed.",
    'Send the new MAP whenever the groups change.',
  ),
  endsCrossed: remark(
    'An earliest end comes after its latest end, so the latest is not relied on.',
  ),
};

export type FindingKind = keyof typeof KINDS;

/** What was seen of one kind. */
export interface Evidence {
  kind: FindingKind;
  /** The names of the signal groups that it concerns. */
  groups?: string[];
  detail?: string;
  /** Absent where it is a standing fact, and not something that messages did. */
  seen?: { messages: number; firstAt: string; lastAt: string };
}

export type Finding = Evidence & (typeof KINDS)[FindingKind];

const byNumber = new Intl.Collator('en', { numeric: true });
const WORST_FIRST = Object.keys(KINDS);

/** 0 for the worst. */
const rankOf = (finding: Evidence | undefined) =>
  finding ? WORST_FIRST.indexOf(finding.kind) : WORST_FIRST.length;

export const inWords = (evidence: readonly Evidence[]): Finding[] =>
  evidence
    .map((each) => ({
      ...each,
      groups: each.groups?.toSorted(byNumber.compare),
      ...KINDS[each.kind],
    }))
    .sort((a, b) => rankOf(a) - rankOf(b));

export const isFault = ({ severity }: Finding) => severity === 'fault';

export interface CrossingFindings {
  crossingId: string;
  /** Worst first. */
  findings: Finding[];
}

export const worstFirst = (a: CrossingFindings, b: CrossingFindings) =>
  rankOf(a.findings[0]) - rankOf(b.findings[0]) ||
  b.findings.length - a.findings.length ||
  byNumber.compare(a.crossingId, b.crossingId);
