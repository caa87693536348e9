import { Router } from 'express';
import type { FakeServerContext } from '../types';

export function createMediaRouter(_context: FakeServerContext): Router {
  return Router();
}
