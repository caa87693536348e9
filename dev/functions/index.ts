import { initializeApp } from 'firebase-admin/app';
import { createFunctions } from '../../functions/src/createFunctions';
import { createDevDependencies } from '../fakes/functions';
import { readStackAddress } from '../stack/environment';

module.exports = createFunctions(createDevDependencies(initializeApp(), readStackAddress()));
