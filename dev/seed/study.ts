import { seedAssignments } from './studyContent/seedAssignments';
import { seedDoubts } from './studyContent/seedDoubts';
import { seedMaterials } from './studyContent/seedMaterials';
import type { SeedContext } from './types';

/** The notes, handouts, assignments and doubts are model-written samples. */
export async function seedStudy(context: SeedContext): Promise<void> {
  await seedMaterials(context);
  await seedAssignments(context);
  await seedDoubts(context);
}
