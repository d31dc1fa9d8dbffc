import { PipelineSource } from './source.ts';

export class BoardSource extends PipelineSource {
  readonly board = Object.assign(this.pipeline, { watches: this.pipeline.crossings });
}
