import { startTestBackend } from '../stack/testBackend';
import { MANY_ACCOUNTS_SETTINGS } from '../testing/testAccounts';
import { Simulation } from './Simulation';

const FIRST_SEED = Number(process.env.SIMULATION_SEED ?? 1);
const RUN_COUNT = Number(process.env.SIMULATION_RUN_COUNT ?? 12);
/** Simulations share the server, and wait for it most of the time. */
const CONCURRENT_RUN_COUNT = 4;

async function runSimulations(): Promise<void> {
  const backend = await startTestBackend(MANY_ACCOUNTS_SETTINGS);
  const seeds = Array.from({ length: RUN_COUNT }, (_, index) => FIRST_SEED + index);
  const editCounts: Record<string, number> = {};
  const failedSeeds: number[] = [];

  async function runRemainingSeeds(): Promise<void> {
    for (let seed = seeds.shift(); seed !== undefined; seed = seeds.shift()) {
      try {
        for (const ending of await new Simulation(backend, seed).run()) {
          editCounts[ending] = (editCounts[ending] ?? 0) + 1;
        }
        if (seed % 50 === 0) console.log(`Seed ${seed} passed`);
      } catch (error) {
        failedSeeds.push(seed);
        console.error(`Seed ${seed} failed:`, error instanceof Error ? error.stack : error);
      }
    }
  }

  await Promise.all(Array.from({ length: CONCURRENT_RUN_COUNT }, runRemainingSeeds));
  await backend.stop();
  console.table(editCounts);
  console.log(`${RUN_COUNT - failedSeeds.length} of ${RUN_COUNT} seeds passed`);
  if (failedSeeds.length > 0) process.exitCode = 1;
}

void runSimulations();
