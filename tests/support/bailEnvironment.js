const { TestEnvironment } = require('jest-environment-node');

/** Skips a file's remaining tests once one has failed, since one failure is enough to kill a mutant. */
module.exports = class BailEnvironment extends TestEnvironment {
    handleTestEvent({ name, test }) {
        if (name === 'test_done' && test.errors.length > 0) this.hasFailed = true;
        if (name === 'test_start' && this.hasFailed) test.mode = 'skip';
    }
};
