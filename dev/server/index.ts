import { sweeps } from '../../functions/src/areas';
import { scheduleSweeps } from './scheduleSweeps';
import { serveFakes } from './serveFakes';

const scheduledSweeps = process.argv.includes('--no-sweeps') ? {} : sweeps;

void serveFakes().then(dependencies => scheduleSweeps(scheduledSweeps, dependencies));
