import { Router } from 'express';
import type { FakeServerContext } from '../types';

export function createPushRouter(_context: FakeServerContext): Router {
  return Router();
}
