const Sequencer = require('@jest/test-sequencer').default;

const isBatch = ({path}) => Number(path.includes('batches'));

/** A first run would start the batches last, as the smallest files, and end with idle workers. */
module.exports = class BatchesFirst extends Sequencer {
  sort(tests) {
    return super.sort(tests).toSorted((a, b) => isBatch(b) - isBatch(a));
  }
};
