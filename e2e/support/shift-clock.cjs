// Loaded into the server under test, so that a journey can let hours or days pass.
const realNow = Date.now;
let shift = Number(process.env.CLOCK_SHIFT);
// The embedded database's thread keeps the real time.
if (require('node:worker_threads').isMainThread) Date.now = () => realNow() + shift;

process.on('message', (newShift) => {
  shift = newShift;
  process.send('shifted');
});
process.on('disconnect', () => process.exit());
