// Usage: npm run simulate -- FIRST_SEED LAST_SEED [--outages]
import { simulateMonth } from './simulate-month';

const [firstSeed = 1, lastSeed = 1000] = process.argv.slice(2).map(Number);
const hasOutages = process.argv.includes('--outages');
for (let seed = firstSeed; seed <= lastSeed; seed++)
  console.log(`seed ${seed} passed`, await simulateMonth(seed, { hasOutages }));
