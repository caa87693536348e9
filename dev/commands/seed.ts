import { seedDatabase } from '../seed';
import { serveFakes } from '../server/serveFakes';
import { runCommand } from '../stack/lifecycle';

// Runs before the dev server starts, so that no sweep sees half-written data.
runCommand(async () => seedDatabase(await serveFakes()));
