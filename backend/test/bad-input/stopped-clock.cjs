// Loaded before the built server, so that it agrees with the test's clock and a seed replays.
const { Clock } = require('../../dist/clock/clock');

Clock.prototype.now = () => new Date(process.env.CLOCK_STOPPED_AT);
