import { sweeps } from '../../functions/src/areas';
import { scheduleSweeps } from './scheduleSweeps';
import { serveFakes } from './serveFakes';

void serveFakes().then(dependencies => scheduleSweeps(sweeps, dependencies));
