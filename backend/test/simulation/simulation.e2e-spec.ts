import { simulateWorld } from './simulate-world';

// An even seed tops up through the local gateway, and an odd one by bank transfer.
test.each([1, 2])('the product agrees with the model in the world of seed %i', async (seed) => {
  await simulateWorld(seed, { length: 200 });
});
