import type { CrossingFindings } from './checks/findings.ts';
import { nameOfGroup } from './decode/message.ts';
import type { RecordedMessage } from './decode/recording.ts';
import { GroupScorer, type ForecastScore } from './forecast/index.ts';
import type { PipelineSource } from './source.ts';

export interface CrossingReport extends CrossingFindings {
  name: string;
  scores: { group: string; score: ForecastScore }[];
}

/** Runs a recording through a source, and marks what drivers would have been told. */
export class RecordingCheck {
  private readonly scorers = new Map<string, Map<number, GroupScorer>>();
  private endsAt = -Infinity;

  constructor(private readonly source: PipelineSource) {}

  take(recorded: RecordedMessage) {
    const { message, receivedAt } = recorded;
    this.endsAt = receivedAt;
    for (const crossingId of this.source.take(message, recorded).spatFor)
      this.score(crossingId, receivedAt);
  }

  /** Worst first. */
  reports(): CrossingReport[] {
    const { pipeline } = this.source;
    return pipeline.findings(-Infinity, this.endsAt).map(({ crossingId, findings }) => {
      const layout = pipeline.layouts.byId.get(crossingId);
      const names = new Map(layout?.groups.map((group) => [group.signalGroup, nameOfGroup(group)]));
      const scores = [...names].flatMap(([signalGroup, group]) => {
        const scorer = this.scorers.get(crossingId)?.get(signalGroup);
        return scorer ? { group, score: scorer.score() } : [];
      });
      return { crossingId, name: layout?.crossing.name ?? '', findings, scores };
    });
  }

  private score(crossingId: string, at: number) {
    const states = this.source.pipeline.states(crossingId, at);
    if (states.length === 0) return;
    const scorers = this.scorers.get(crossingId) ?? new Map<number, GroupScorer>();
    this.scorers.set(crossingId, scorers);
    states.forEach((state, index) => {
      const signalGroup = state.signalGroup!;
      // Approaches that share a group lie side by side, and count once.
      if (signalGroup === states[index - 1]?.signalGroup) return;
      const scorer = scorers.get(signalGroup) ?? new GroupScorer();
      scorers.set(signalGroup, scorer);
      scorer.add(at, state.phase, state, Date.parse(state.observedAt));
    });
  }
}
